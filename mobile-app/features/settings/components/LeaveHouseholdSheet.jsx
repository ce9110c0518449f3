import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ConfirmSheet from '../../../shared/components/ConfirmSheet.jsx';
import RequestError from '../../../shared/components/RequestError.jsx';
import { useRequest } from '../../../shared/hooks/useRequest.js';
import { useServices } from '../../../shared/hooks/useServices.js';
import { selectPartner } from '../../household/index.js';
import LostChangesNotice from './LostChangesNotice.jsx';

export default function LeaveHouseholdSheet({ onClose }) {
  const { t } = useTranslation();
  const partner = useSelector(selectPartner);
  const request = useRequest(useServices().household.leaveHousehold);

  return (
    <ConfirmSheet
      title={t('settings.leaveTitle')}
      message={
        partner ? t('settings.leavePaired', { name: partner.name }) : t('settings.leaveSolo')
      }
      confirmLabel={t('settings.leaveConfirm')}
      isBusy={request.isPending}
      onConfirm={request.run}
      onClose={onClose}
    >
      <LostChangesNotice />
      <RequestError error={request.error} />
    </ConfirmSheet>
  );
}
