import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FastForward from 'lucide-react-native/icons/fast-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppIcon from '../../../shared/components/AppIcon.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import Badge from '../../../shared/components/Badge.jsx';
import { MIN_TARGET_SIZE, SPACE } from '../../../shared/theme/tokens.js';

export default function SectionHeading({ section, count, onCatchUp }) {
  const { t } = useTranslation();
  const isOverdue = section === 'overdue';
  const title = t(`today.section.${section}`);

  return (
    <View style={styles.row}>
      <View
        accessible
        role="heading"
        aria-level={2}
        aria-label={`${title}, ${count}`}
        style={styles.heading}
      >
        {isOverdue && <AppIcon icon={CircleAlert} color="danger" size={18} />}
        <AppText variant="heading" color={isOverdue ? 'danger' : 'text'}>
          {title}
        </AppText>
        <Badge tone={isOverdue ? 'danger' : 'brand'} text={count} />
      </View>
      {onCatchUp && (
        <ActionButton
          label={t('chores.catchUp')}
          icon={FastForward}
          variant="plain"
          isCompact
          onPress={onCatchUp}
          style={styles.catchUp}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.sm,
  },
  heading: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  catchUp: { paddingHorizontal: 0 },
});
