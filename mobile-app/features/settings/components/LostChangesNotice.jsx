import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '../../../shared/components/Notice.jsx';
import { selectPendingChanges } from '../../sync/index.js';

export default function LostChangesNotice() {
  const { t } = useTranslation();
  const count = useSelector(selectPendingChanges).length;
  return count > 0 ? (
    <Notice tone="danger" message={t('settings.changesWillBeLost', { count })} />
  ) : null;
}
