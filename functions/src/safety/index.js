import { setBlock } from './blocks.js';
import { sendReport } from './sendReport.js';

export const safety = { commands: { setBlock, sendReport } };
