export { deleteAccount, resumeAccountDeletions } from './deleteAccount.js';
export { verifyCaller } from './verifyCaller.js';
