import { sendReminders } from './sendReminders.js';

export const schedule = { jobs: { sendReminders } };
