import { takeRankingSnapshots } from './takeRankingSnapshots.js';

export const ranking = { jobs: { takeRankingSnapshots } };
