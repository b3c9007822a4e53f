import { base, Faker } from '@faker-js/faker';
import { LEVELS_BY_PADEL_CATEGORY } from '../../functions/domain/tournaments/constants.js';
import { addCalendarDays } from '../../functions/domain/tournaments/dates.js';
import { SEED_START_DATE, SEED_WEEK_COUNT } from '../../functions/domain/tournaments/samples.js';
import { createName } from './createName.mjs';
import { createVenues } from './createVenues.mjs';
import {
  CATEGORY_WEIGHTS,
  DURATION_WEIGHTS,
  FEDERATION_WEIGHTS,
  GENDER_WEIGHTS,
  REGION_WEIGHTS,
  TENNIS_LEVEL_WEIGHTS,
  WEEKDAY_WEIGHTS,
} from './distributions.mjs';

const RANDOM_SEED = 2027;
const TOURNAMENT_COUNT = 7200;
const VENUE_COUNT = 800;
const MIN_VENUES_PER_REGION = 3;
const SATURDAY_INDEX = 5;
const SEASON_DAY_COUNT = 32;
const START_TIMES = {
  weekday: ['09:30', '12:00', '14:00', '18:00', '18:30', '19:00', '19:30', '20:00', null],
  weekend: ['08:30', '09:00', '09:30', '10:00', '13:30', '14:00', '18:00', null],
};

function createRegistrationInfo(random, type) {
  const { arrayElement } = random.helpers;
  const draw =
    type === 'padel'
      ? `${arrayElement([8, 12, 16, 24])} paires`
      : `Tableau de ${arrayElement([8, 16, 32])}`;
  return `${draw}, ${arrayElement([15, 18, 20, 25])} € par joueur. Inscription auprès du club.`;
}

function createRow(random, venue) {
  const drawValue = random.helpers.weightedArrayElement;
  const { type, region, venueText, city, lat, lng, surface } = venue;
  const category = drawValue(CATEGORY_WEIGHTS[type]);
  const level = LEVELS_BY_PADEL_CATEGORY[category] ?? drawValue(TENNIS_LEVEL_WEIGHTS);
  const gender = drawValue(GENDER_WEIGHTS);
  const weekdayIndex = drawValue(WEEKDAY_WEIGHTS);
  const dayCount = random.number.int(drawValue(DURATION_WEIGHTS));
  // Half of the season-long championships start with the calendar.
  const startsSeason = dayCount >= SEASON_DAY_COUNT && random.datatype.boolean();
  const weekIndex = startsSeason ? 0 : random.number.int(SEED_WEEK_COUNT - 1);
  const startDate = addCalendarDays(SEED_START_DATE, weekIndex * 7 + weekdayIndex);
  const startTime = random.helpers.arrayElement(
    weekdayIndex < SATURDAY_INDEX ? START_TIMES.weekday : START_TIMES.weekend,
  );
  const isInternational = type === 'padel' && level === 'elite' && random.datatype.boolean();
  const details = { category, level, gender, startTime, weekdayIndex, dayCount };

  return {
    name: createName(random, { ...venue, ...details }),
    type,
    category,
    level,
    gender,
    startDate,
    endDate: addCalendarDays(startDate, dayCount - 1),
    startTime,
    region,
    venueText,
    city,
    lat,
    lng,
    surface,
    federation: isInternational ? 'FIP' : drawValue(FEDERATION_WEIGHTS),
    registrationInfo: createRegistrationInfo(random, type),
  };
}

/** Returns the same rows, in the import format, on every call. */
export function createSampleRows() {
  const random = new Faker({ locale: [base] });
  random.seed(RANDOM_SEED);
  const totalWeight = REGION_WEIGHTS.reduce((sum, { weight }) => sum + weight, 0);

  return REGION_WEIGHTS.flatMap((regionWeight) => {
    const share = regionWeight.weight / totalWeight;
    const venueCount = Math.max(MIN_VENUES_PER_REGION, Math.round(share * VENUE_COUNT));
    const venues = createVenues(random, regionWeight, venueCount);
    const weightedVenues = venues.map((venue) => ({ value: venue, weight: venue.weight }));
    // Every venue hosts at least one tournament.
    return Array.from({ length: Math.round(share * TOURNAMENT_COUNT) }, (_item, index) =>
      createRow(random, venues[index] ?? random.helpers.weightedArrayElement(weightedVenues)),
    );
  }).map((row, index) => ({ externalRef: `S${index + 1}`, ...row }));
}
