import { addDays, planCatchUp } from '@twomugs/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../shared/components/AppText.jsx';
import ListScreen from '../../../shared/components/ListScreen.jsx';
import LoadingRows from '../../../shared/components/LoadingRows.jsx';
import { useFormatters } from '../../../shared/format/formatters.jsx';
import { SPACE } from '../../../shared/theme/tokens.js';
import { describeLateness, useChoreNavigation } from '../../chores/index.js';
import { useHouseholdClock } from '../../household/index.js';
import { selectHasLoadedChores } from '../../sync/index.js';
import CatchUpSheet from '../components/CatchUpSheet.jsx';
import SectionHeading from '../components/SectionHeading.jsx';
import TodayEmptyPanel from '../components/TodayEmptyPanel.jsx';
import TodayHeader from '../components/TodayHeader.jsx';
import TodayRow from '../components/TodayRow.jsx';
import { useAssigneeFilter } from '../hooks/useAssigneeFilter.js';
import { useRowExit } from '../hooks/useRowExit.js';
import { useTodayAgenda } from '../hooks/useTodayAgenda.js';

export default function TodayScreen() {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { openChore } = useChoreNavigation();
  const { now, timeZone, today } = useHouseholdClock();
  const { filter, setFilter, assigneeId } = useAssigneeFilter();
  const { items: currentItems, ...daySummary } = useTodayAgenda({
    now,
    timeZone,
    today,
    assigneeId,
  });
  const { items, exitingIds, rowActions } = useRowExit(currentItems);
  const isLoaded = useSelector(selectHasLoadedChores) && filter !== null;
  const [isCatchUpOpen, setIsCatchUpOpen] = useState(false);

  const overdueChores = items.find(({ section }) => section === 'overdue')?.chores ?? [];
  const canCatchUp = (chore) => planCatchUp(chore, today) !== null;

  function renderItem({ item }) {
    switch (item.type) {
      case 'chore':
        return (
          <TodayRow
            {...rowActions}
            chore={item.chore}
            lateness={describeLateness(item.chore, now, timeZone, t)}
            isExiting={exitingIds.includes(item.chore.id)}
            onOpen={openChore}
          />
        );
      case 'section': {
        const offersCatchUp = item.section === 'overdue' && overdueChores.some(canCatchUp);
        return (
          <SectionHeading
            section={item.section}
            count={item.chores.length}
            onCatchUp={offersCatchUp ? () => setIsCatchUpOpen(true) : null}
          />
        );
      }
      case 'date':
        return (
          <AppText variant="label" color="textSecondary" headingLevel={3} style={styles.date}>
            {item.date === addDays(today, 1) ? t('common.tomorrow') : formatLongDate(item.date)}
          </AppText>
        );
      default:
        return <TodayEmptyPanel emptyState={item.emptyState} onFilterChange={setFilter} />;
    }
  }

  return (
    <>
      <ListScreen
        data={isLoaded ? items : []}
        renderItem={renderItem}
        ListHeaderComponent={
          <TodayHeader {...daySummary} today={today} filter={filter} onFilterChange={setFilter} />
        }
        ListEmptyComponent={LoadingRows}
      />
      {isCatchUpOpen && (
        <CatchUpSheet
          chores={overdueChores.filter(canCatchUp)}
          today={today}
          onClose={() => setIsCatchUpOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
