export { queryActiveChores, updateChoreLimitFlag } from './choreLimit.js';
export { copyMemberName } from './copyMemberName.js';
export { createHousehold } from './createHousehold.js';
export { resumeHouseholdJobs } from './householdJobs.js';
export { regenerateInvite } from './invites.js';
export { joinHousehold } from './joinHousehold.js';
export { leaveHousehold } from './leaveHousehold.js';
export { recordLateCompletion, recordOverdueChoreChange } from './recordOverdueDay.js';
export { updateHousehold } from './updateHousehold.js';
