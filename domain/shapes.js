/**
 * The shapes that the app and the backend share. A `Timestamp` is epoch milliseconds in memory
 * and a Firestore timestamp when stored. A property in brackets may be absent from a document.
 *
 * @typedef {string} CalendarDate `YYYY-MM-DD`; a day in the household's zone, never an instant.
 * @typedef {string} ClockTime `HH:mm`, 24-hour, in the household's zone.
 * @typedef {number} Timestamp
 */

/**
 * @typedef {object} User `users/{id}`
 * @property {string} id
 * @property {string} displayName
 * @property {string | null} householdId
 * @property {string[]} pushTokens
 * @property {ClockTime} digestTime
 * @property {boolean} remindersOn
 * @property {Timestamp} createdAt
 */

/**
 * @typedef {object} Household `households/{id}`
 * @property {string} id
 * @property {string} name
 * @property {string} ownerId
 * @property {string[]} memberIds One or two user ids, in order of joining.
 * @property {string | null} inviteCode
 * @property {Timestamp | null} inviteExpiresAt
 * @property {string} timezone IANA name.
 * @property {Timestamp} createdAt
 * @property {Record<string, string>} [memberNames] Display names by user id.
 * @property {boolean} [isOverChoreLimit] Set by the server; the rules then refuse new active chores.
 * @property {CalendarDate} [lastOverdueOn] The last day on which a chore stopped being overdue.
 */

/**
 * @typedef {object} Schedule
 * @property {'none' | 'daily' | 'weekly' | 'monthly'} repeat
 * @property {number} interval 1 to 12.
 * @property {number[]} weekdays 0 (Sunday) to 6; used when `repeat` is weekly.
 * @property {number | null} monthDay 1 to 31; used when `repeat` is monthly.
 * @property {CalendarDate} startDate The first due date as entered, which may be off the pattern.
 */

/**
 * @typedef {Schedule & {
 *   title: string,
 *   notes: string,
 *   assignee: string,
 *   dueTime: ClockTime | null,
 *   reminder: 'off' | 'at' | 'h1' | 'd1',
 * }} ChoreFields What the editor sets. `assignee` is a user id or "either".
 */

/**
 * @typedef {ChoreFields & {
 *   id: string,
 *   householdId: string,
 *   createdBy: string | null,
 *   nextDue: CalendarDate,
 *   status: 'active' | 'paused' | 'done',
 *   updatedAt: Timestamp,
 *   updatedBy: string | null,
 *   lastCompletionId?: string | null,
 *   lastOccurrence?: CalendarDate | null,
 *   revision?: number,
 * }} Chore `households/{householdId}/chores/{id}`. `createdBy` and `updatedBy` become null when
 *   that account is deleted. `updatedAt` is the time of the tap, not of the sync. `lastOccurrence`
 *   is the date last settled. Every write increments `revision`, which orders two copies.
 */

/**
 * @typedef {object} Completion `households/{householdId}/completions/{id}`
 * @property {string} id The id of the change that created it.
 * @property {string} choreId
 * @property {string} householdId
 * @property {CalendarDate} occurrenceDate The chore's `nextDue` before this completion.
 * @property {string} completedBy
 * @property {Timestamp} completedAt The time of the tap.
 * @property {boolean} onTime
 * @property {'done' | 'skipped'} kind
 * @property {CalendarDate} [throughDate] The last occurrence that a catch-up skipped.
 * @property {boolean} [isMoved] Set by the server on history brought from a solo household.
 * @property {string} [choreTitle] Names the chore after it is finished or deleted.
 * @property {Pick<Chore, 'nextDue' | 'status' | 'lastCompletionId' | 'lastOccurrence'>} [before]
 * @property {Pick<Chore, 'nextDue' | 'status'>} [after]
 */

export {};
