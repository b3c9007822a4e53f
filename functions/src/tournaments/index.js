import { loadSampleTournaments } from './samples.js';

export const tournaments = {
  jobs: {
    // Monday at 07:00 in Paris, when Sunday has also ended in the Antilles.
    loadSampleTournaments: {
      schedule: '0 7 * * 1',
      handler: (context) => loadSampleTournaments(context),
    },
  },
};
