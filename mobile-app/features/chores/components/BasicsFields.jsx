import { EITHER_ASSIGNEE, MAX_TITLE_LENGTH, resolveAssignee } from '@twomugs/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Surface from '../../../shared/components/Surface.jsx';
import TextField from '../../../shared/components/TextField.jsx';
import { selectUserId } from '../../auth/index.js';
import { selectPartner } from '../../household/index.js';
import { selectHousehold } from '../../sync/index.js';
import OptionField from './OptionField.jsx';

export default function BasicsFields({ control, values, setField, isNew }) {
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const partner = useSelector(selectPartner);
  const { memberIds } = useSelector(selectHousehold);
  const assigneeOptions = [
    { value: userId, label: t('household.me') },
    { value: partner?.id ?? 'partner', label: t('household.partner'), disabled: !partner },
    { value: EITHER_ASSIGNEE, label: t('household.either') },
  ];

  return (
    <Surface>
      <TextField
        control={control}
        name="title"
        label={t('chores.title')}
        placeholder={t('chores.titlePlaceholder')}
        lengthLimit={MAX_TITLE_LENGTH}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <OptionField
        label={t('chores.assignee')}
        help={partner ? null : t('chores.soloAssigneeHelp')}
        options={assigneeOptions}
        value={resolveAssignee(values.assignee, memberIds)}
        onChange={(assignee) => setField('assignee', assignee)}
      />
    </Surface>
  );
}
