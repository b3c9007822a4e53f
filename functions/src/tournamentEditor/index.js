import { cancelTournament, updateTournament } from './changeTournament.js';
import { createTournament } from './createTournament.js';

export const tournamentEditor = {
  commands: { createTournament, updateTournament, cancelTournament },
};
