import { buildAgenda, getDayStart } from '@twomugs/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import {
  filterCompletions,
  selectChores,
  selectHasFinishedChores,
  selectKnownCompletions,
} from '../../sync/index.js';
import { buildTodayItems } from '../buildTodayItems.js';

/** Today's list items under the filter, and the whole household's figures for the day. */
export function useTodayAgenda({ now, timeZone, today, assigneeId }) {
  const chores = useSelector(selectChores);
  const hasChores = useSelector(selectHasFinishedChores) || chores.length > 0;
  const knownCompletions = useSelector(selectKnownCompletions);

  const agenda = useMemo(() => buildAgenda(chores, now, timeZone), [chores, now, timeZone]);
  const completions = useMemo(
    () =>
      filterCompletions(Object.values(knownCompletions).filter(Boolean), {
        since: getDayStart(today, timeZone),
      }),
    [knownCompletions, today, timeZone],
  );
  const doneCount = completions.filter(({ kind }) => kind === 'done').length;
  const items = useMemo(
    () => buildTodayItems({ agenda, assigneeId, hasChores, doneCount }),
    [agenda, assigneeId, hasChores, doneCount],
  );

  return {
    items,
    hasChores,
    completions,
    remainingCount: agenda.overdue.length + agenda.today.length,
  };
}
