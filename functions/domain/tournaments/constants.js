export const TOURNAMENT_TYPES = ['padel', 'tennis'];
export const TOURNAMENT_LEVELS = ['beginner', 'intermediate', 'advanced', 'elite'];
export const TOURNAMENT_STATUSES = ['scheduled', 'cancelled'];
export const GENDERS = ['men', 'women', 'mixed'];
export const SURFACES = ['indoor', 'outdoor', 'grass', 'hard', 'clay', 'other'];

/** The usual values of `federation`, which is free text. */
export const FEDERATIONS = ['FFT', 'FIP', 'FSGT', 'UFOLEP'];

/** A padel category sets the level; a tennis tournament has its own. */
export const LEVELS_BY_PADEL_CATEGORY = {
  P25: 'beginner',
  P50: 'beginner',
  P100: 'intermediate',
  P250: 'intermediate',
  P500: 'advanced',
  P1000: 'elite',
  P1500: 'elite',
  P2000: 'elite',
};

export const CATEGORIES_BY_TYPE = {
  padel: Object.keys(LEVELS_BY_PADEL_CATEGORY),
  tennis: ['TMC', 'Open', 'Jeunes', 'Seniors+'],
};

export const CATEGORIES = Object.values(CATEGORIES_BY_TYPE).flat();

export const MAX_LENGTHS = {
  name: 80,
  venueText: 80,
  city: 60,
  federation: 40,
  registrationInfo: 1000,
  registrationUrl: 500,
};

/** Assumed when `startTime` is null. */
export const DEFAULT_START_TIME = '09:00';

/** The list and the catalog reach this many days into the past. */
export const PAST_DAY_COUNT = 30;
