import { useTranslation } from 'react-i18next';

import FormSheet from '../../../shared/components/FormSheet.jsx';
import { useValidatedForm } from '../../../shared/hooks/useValidatedForm.js';

/** Edits one setting. `onSave` receives `{ [name]: value }`. */
export default function SingleFieldSheet({
  title,
  name,
  value,
  validateValue,
  renderField,
  onSave,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useValidatedForm({ [name]: value }, (values) => ({
    [name]: validateValue(values[name]),
  }));

  async function saveAndClose(values) {
    await onSave(values);
    onClose();
  }

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveAndClose}
      onClose={onClose}
      renderFields={(submitForm) => renderField(form.control, submitForm)}
    />
  );
}
