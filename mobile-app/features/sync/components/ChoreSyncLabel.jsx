import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import IconLabel from '../../../shared/components/IconLabel.jsx';

const STATUS_STYLES = {
  waiting: { icon: CloudUpload, color: 'info' },
  rejected: { icon: CircleAlert, color: 'danger' },
};

/** @param {{ status: 'waiting' | 'rejected' | null }} props */
export default function ChoreSyncLabel({ status }) {
  const { t } = useTranslation();
  return status && <IconLabel {...STATUS_STYLES[status]} text={t(`sync.status.${status}`)} />;
}
