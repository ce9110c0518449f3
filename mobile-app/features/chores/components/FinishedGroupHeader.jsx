import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppIcon from '../../../shared/components/AppIcon.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import Touchable from '../../../shared/components/Touchable.jsx';
import { MIN_TARGET_SIZE, SPACE } from '../../../shared/theme/tokens.js';
import { ListenerNotice } from '../../sync/index.js';

export default function FinishedGroupHeader({ isExpanded, listener, onToggle }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Touchable
        label={t('chores.finished')}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.toggle}
      >
        <AppText variant="label" color="textSecondary">
          {t('chores.finished')}
        </AppText>
        <AppIcon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {isExpanded && (
        <ListenerNotice listener={listener} offlineMessage={t('chores.finishedOffline')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACE.sm },
  toggle: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
});
