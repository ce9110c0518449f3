import { normalizeLine } from './text.js';

export const EITHER_ASSIGNEE = 'either';
export const REPEAT_OPTIONS = ['none', 'daily', 'weekly', 'monthly'];
export const REMINDER_OPTIONS = ['off', 'at', 'h1', 'd1'];

/** @returns {import('./shapes.js').ChoreFields} */
export function createDefaultFields(today) {
  return {
    title: '',
    notes: '',
    assignee: EITHER_ASSIGNEE,
    startDate: today,
    dueTime: null,
    repeat: 'none',
    interval: 1,
    weekdays: [],
    monthDay: null,
    reminder: 'off',
  };
}

/** Resets the settings that `repeat` does not use, so that equal schedules compare equal. */
function normalizeSchedule({ startDate, repeat, interval, weekdays, monthDay }) {
  return {
    startDate,
    repeat,
    interval: repeat === 'none' ? 1 : interval,
    weekdays: repeat === 'weekly' ? [...new Set(weekdays)].sort() : [],
    monthDay: repeat === 'monthly' ? monthDay : null,
  };
}

/**
 * Picks the editor's fields from form values or from a chore, in their stored form.
 *
 * @returns {import('./shapes.js').ChoreFields}
 */
export function normalizeChoreFields(values) {
  return {
    title: normalizeLine(values.title),
    notes: values.notes.normalize('NFC').trim(),
    assignee: values.assignee,
    dueTime: values.dueTime,
    reminder: values.reminder,
    ...normalizeSchedule(values),
  };
}

export function hasSameSchedule(first, second) {
  return JSON.stringify(normalizeSchedule(first)) === JSON.stringify(normalizeSchedule(second));
}

/** An assignee who is no longer a member becomes "either". */
export function resolveAssignee(assignee, memberIds) {
  return memberIds.includes(assignee) ? assignee : EITHER_ASSIGNEE;
}

export function isAssignedTo(chore, userId) {
  return chore.assignee === userId || chore.assignee === EITHER_ASSIGNEE;
}

/** The members responsible for a chore: its assignee, or everyone. */
export function listResponsibleMembers(chore, memberIds) {
  return memberIds.includes(chore.assignee) ? [chore.assignee] : memberIds;
}
