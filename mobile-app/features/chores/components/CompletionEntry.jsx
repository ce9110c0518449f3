import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../shared/components/Badge.jsx';
import TextPair from '../../../shared/components/TextPair.jsx';
import { useColors } from '../../../shared/theme/appearance.jsx';
import { RADIUS, SPACE } from '../../../shared/theme/tokens.js';
import { MemberAvatar } from '../../household/index.js';

const BADGE_TONES = { skipped: 'info', onTime: 'success', late: 'danger' };
const CONNECTOR_DOTS = [0, 1, 2];

function getBadgeName({ kind, onTime }) {
  if (kind === 'skipped') return 'skipped';
  return onTime ? 'onTime' : 'late';
}

/** One completion on a dotted timeline. */
export default function CompletionEntry({ completion, title, detail, isLast }) {
  const { t } = useTranslation();
  const colors = useColors();
  const badgeName = getBadgeName(completion);

  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <MemberAvatar userId={completion.completedBy} fallbackIcon={User} />
        {!isLast && (
          <View style={styles.connector}>
            {CONNECTOR_DOTS.map((index) => (
              <View key={index} style={[styles.dot, { backgroundColor: colors.outline }]} />
            ))}
          </View>
        )}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <TextPair titleVariant="label" title={title} detail={detail} />
        <Badge tone={BADGE_TONES[badgeName]} text={t(`chores.badge.${badgeName}`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  connector: { flex: 1, justifyContent: 'space-evenly' },
  dot: { width: 2, height: 2, borderRadius: RADIUS.pill },
  content: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  spaced: { paddingBottom: SPACE.md },
});
