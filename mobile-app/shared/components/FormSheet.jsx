import { useRequest } from '../hooks/useRequest.js';
import ActionButton from './ActionButton.jsx';
import RequestError from './RequestError.jsx';
import Sheet from './Sheet.jsx';

/** A sheet around a short form. A failed `onSubmit` is explained, and the input is kept. */
export default function FormSheet({ title, form, submitLabel, onSubmit, onClose, renderFields }) {
  const request = useRequest(onSubmit);
  const submitForm = form.handleSubmit((values) => request.run(values));

  const footer = (
    <>
      <RequestError error={request.error} />
      <ActionButton label={submitLabel} isBusy={request.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Sheet
      title={title}
      hasUnsavedInput={form.formState.isDirty}
      isBusy={request.isPending}
      footer={footer}
      onClose={onClose}
    >
      {renderFields(submitForm)}
    </Sheet>
  );
}
