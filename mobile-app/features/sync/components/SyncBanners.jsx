import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Notice from '../../../shared/components/Notice.jsx';
import { CENTERED_COLUMN, SPACE } from '../../../shared/theme/tokens.js';
import { useSyncEngine } from '../hooks/useSyncEngine.js';
import {
  selectHasListenerError,
  selectIsOffline,
  selectPendingChanges,
  selectUnreadableCount,
} from '../syncSlice.js';
import RejectedChangesSheet from './RejectedChangesSheet.jsx';

/** The sync problems that stay above every signed-in screen until they are resolved. */
export default function SyncBanners() {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const isOffline = useSelector(selectIsOffline);
  const hasListenerError = useSelector(selectHasListenerError);
  const unreadableCount = useSelector(selectUnreadableCount);
  const rejectedChanges = useSelector(selectPendingChanges).filter(({ isRejected }) => isRejected);
  const [isReviewing, setIsReviewing] = useState(false);

  const banners = [
    isOffline && { icon: CloudOff, message: t('sync.offline') },
    hasListenerError && {
      tone: 'danger',
      message: t('sync.listenerFailed'),
      action: { label: t('common.retry'), onPress: engine.retryListeners },
    },
    rejectedChanges.length > 0 && {
      tone: 'danger',
      message: t('sync.rejectedCount', { count: rejectedChanges.length }),
      action: { label: t('sync.review'), onPress: () => setIsReviewing(true) },
    },
    unreadableCount > 0 && {
      tone: 'danger',
      message: t('sync.unreadableCount', { count: unreadableCount }),
      action: { label: t('common.discard'), onPress: engine.discardUnreadable },
    },
  ].filter(Boolean);

  return (
    <>
      {banners.map((banner) => (
        <View key={banner.message} style={styles.banner}>
          <Notice {...banner} />
        </View>
      ))}
      {isReviewing && (
        <RejectedChangesSheet changes={rejectedChanges} onClose={() => setIsReviewing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { ...CENTERED_COLUMN, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
});
