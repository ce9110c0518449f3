import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '../../../shared/components/Notice.jsx';
import { selectIsOffline } from '../syncSlice.js';

/** Says when a screen's own data failed to load, or may be incomplete because it is offline. */
export default function ListenerNotice({ listener, offlineMessage }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);

  if (listener.hasFailed) {
    return (
      <Notice
        tone="danger"
        message={t('sync.loadFailed')}
        action={{ label: t('common.retry'), onPress: listener.retry }}
      />
    );
  }
  return isOffline ? <Notice icon={CloudOff} message={offlineMessage} /> : null;
}
