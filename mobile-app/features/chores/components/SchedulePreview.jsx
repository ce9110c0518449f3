import { hasSameSchedule, isRepeating, listUpcomingDates } from '@twomugs/domain';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../shared/components/AppText.jsx';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement.js';
import { useColors } from '../../../shared/theme/appearance.jsx';
import { RADIUS, SPACE } from '../../../shared/theme/tokens.js';
import { describeSchedule } from '../describeChore.js';
import { useWording } from '../hooks/useWording.js';

const PREVIEW_DATE_COUNT = 5;
const SHORTEST_MONTH_LENGTH = 28;

/** What saving will do: the schedule as a sentence, its next dates, and anything unexpected. */
export default function SchedulePreview({ chore, storedChore, today }) {
  const colors = useColors();
  const wording = useWording();
  const { t, formatters } = wording;
  const sentence = describeSchedule(chore, today, wording);
  useAnnouncement(isRepeating(chore) && sentence);

  const isRescheduled = !storedChore || !hasSameSchedule(storedChore, chore);
  const remarks = [
    isRescheduled &&
      chore.nextDue !== chore.startDate &&
      t('chores.firstDateMoves', { date: formatters.formatDate(chore.nextDue, today) }),
    chore.monthDay > SHORTEST_MONTH_LENGTH && t('chores.shortMonths'),
    chore.status === 'paused' && t('chores.staysPaused'),
  ].filter(Boolean);

  return (
    <View
      role="status"
      aria-label={t('chores.preview')}
      style={[styles.preview, { backgroundColor: colors.brandTint }]}
    >
      <AppText variant="bodyStrong" color="brand">
        {sentence}
      </AppText>
      {isRepeating(chore) && (
        <View role="list" style={styles.dates}>
          {listUpcomingDates(chore, PREVIEW_DATE_COUNT).map((date) => (
            <View
              key={date}
              role="listitem"
              style={[styles.date, { backgroundColor: colors.card }]}
            >
              <AppText variant="caption">{formatters.formatDate(date, today)}</AppText>
            </View>
          ))}
        </View>
      )}
      {remarks.map((remark) => (
        <AppText key={remark} variant="detail" color="textSecondary">
          {remark}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.control },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  date: { paddingHorizontal: SPACE.sm, paddingVertical: 6, borderRadius: RADIUS.badge },
});
