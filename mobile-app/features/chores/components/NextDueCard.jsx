import { isRepeating, planCatchUp } from '@twomugs/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import ButtonRow from '../../../shared/components/ButtonRow.jsx';
import IconDisc from '../../../shared/components/IconDisc.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import { SPACE } from '../../../shared/theme/tokens.js';
import { HomeTimeNotice, useHouseholdClock } from '../../household/index.js';
import { describeDateTime, describeLateness } from '../describeChore.js';
import { useWording } from '../hooks/useWording.js';

function describeStatus(chore, { now, timeZone, today }, wording) {
  const { t } = wording;
  if (chore.status === 'done')
    return { icon: Check, tone: 'success', label: t('chores.status'), value: t('chores.finished') };
  if (chore.status === 'paused')
    return { icon: Pause, tone: 'info', label: t('chores.status'), value: t('chores.paused') };

  const lateness = describeLateness(chore, now, timeZone, t);
  return {
    icon: lateness ? CircleAlert : Calendar,
    tone: lateness ? 'danger' : 'brand',
    label: t('chores.nextDue'),
    value: describeDateTime({ date: chore.nextDue, time: chore.dueTime, today }, wording),
    warning: lateness && t('chores.overdueBy', { lateness }),
  };
}

/** A chore's status or due date, and the actions on its current occurrence. */
export default function NextDueCard({ chore, onComplete, onSkip, onCatchUp }) {
  const wording = useWording();
  const { t, formatters } = wording;
  const householdClock = useHouseholdClock();
  const { icon, tone, label, value, warning } = describeStatus(chore, householdClock, wording);
  const catchUp = planCatchUp(chore, householdClock.today);

  return (
    <Surface>
      <View
        accessible
        role="group"
        aria-label={[`${label}: ${value}`, warning].filter(Boolean).join('. ')}
        style={styles.status}
      >
        <IconDisc icon={icon} tone={tone} size={48} />
        <View style={styles.statusText}>
          <AppText variant="caption" color="textFaint">
            {label}
          </AppText>
          <AppText variant="heading">{value}</AppText>
          {warning && (
            <AppText variant="detail" color="danger">
              {warning}
            </AppText>
          )}
        </View>
      </View>
      <HomeTimeNotice />
      {chore.status === 'active' && (
        <View style={styles.actions}>
          <ActionButton label={t('chores.complete')} icon={Check} onPress={onComplete} />
          {isRepeating(chore) && (
            <ButtonRow>
              <ActionButton label={t('chores.skip')} variant="tinted" isCompact onPress={onSkip} />
              {catchUp && (
                <ActionButton
                  label={t('chores.catchUp')}
                  variant="tinted"
                  isCompact
                  onPress={onCatchUp}
                />
              )}
            </ButtonRow>
          )}
          {catchUp && (
            <AppText variant="caption" color="textFaint" isCentered>
              {t('chores.catchUpHelp', {
                count: catchUp.skippedCount,
                date: formatters.formatDate(catchUp.nextDue, householdClock.today),
              })}
            </AppText>
          )}
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  statusText: { flex: 1 },
  actions: { gap: SPACE.sm },
});
