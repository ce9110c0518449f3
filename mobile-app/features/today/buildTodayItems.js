import { isAssignedTo } from '@twomugs/domain';

/** @returns {'noChores' | 'filterEmpty' | 'allDone' | 'freeDay' | 'freeWeek' | null} */
function chooseEmptyState({ agenda, shown, hasChores, doneCount }) {
  const countDue = ({ overdue, today }) => overdue.length + today.length;
  if (!hasChores) return 'noChores';
  if (countDue(shown) > 0) return null;
  if (countDue(agenda) === 0 && doneCount > 0) return 'allDone';
  if (shown.upcoming.length > 0) return 'freeDay';
  return countDue(agenda) + agenda.upcoming.length > 0 ? 'filterEmpty' : 'freeWeek';
}

function buildSectionItems(section, chores) {
  if (chores.length === 0) return [];
  const items = [{ type: 'section', key: `section ${section}`, section, chores }];
  for (const [index, chore] of chores.entries()) {
    const startsDate = section === 'upcoming' && chore.nextDue !== chores[index - 1]?.nextDue;
    if (startsDate) items.push({ type: 'date', key: `date ${chore.nextDue}`, date: chore.nextDue });
    items.push({ type: 'chore', key: chore.id, chore });
  }
  return items;
}

/** Flattens an agenda into list items. With `assigneeId`, only that member's and "either" chores. */
export function buildTodayItems({ agenda, assigneeId, hasChores, doneCount }) {
  const applyFilter = (chores) =>
    assigneeId ? chores.filter((chore) => isAssignedTo(chore, assigneeId)) : chores;
  const shown = {
    overdue: applyFilter(agenda.overdue),
    today: applyFilter(agenda.today),
    upcoming: applyFilter(agenda.upcoming),
  };

  const emptyState = chooseEmptyState({ agenda, shown, hasChores, doneCount });
  return [
    ...(emptyState ? [{ type: 'empty', key: 'empty', emptyState }] : []),
    ...Object.entries(shown).flatMap(([section, chores]) => buildSectionItems(section, chores)),
  ];
}
