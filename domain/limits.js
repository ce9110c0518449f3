// Text lengths count UTF-16 code units, as `size()` does in the security rules.
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTES_LENGTH = 300;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_HOUSEHOLD_NAME_LENGTH = 40;

export const MAX_INTERVAL = 12;
export const MAX_MONTH_DAY = 31;
export const MAX_ACTIVE_CHORES = 500;
export const MAX_MEMBERS = 2;

export const UNDO_WINDOW_MS = 5000;

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;
