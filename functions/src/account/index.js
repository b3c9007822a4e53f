import { deleteAccount, finishAccountDeletions } from './deleteAccount.js';
import { exportData } from './exportData.js';

export const account = {
  commands: { deleteAccount, exportData },
  jobs: { finishAccountDeletions },
};
