import * as cancellationCommands from './cancellationCommands.js';
import * as editorCommands from './editorCommands.js';
import * as lineupCommands from './lineupCommands.js';
import * as resultCommands from './resultCommands.js';
import { autoValidateResults, remindOfResults } from './resultJobs.js';

export const matches = {
  commands: { ...editorCommands, ...lineupCommands, ...resultCommands, ...cancellationCommands },
  jobs: { autoValidateResults, remindOfResults },
};
