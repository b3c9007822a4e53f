// Relative weights, after counts of one quarter of the French federation's padel calendar.
// Tennis has no such counts: its weights are estimates.

const createWeightedValues = (weightsByValue) =>
  Object.entries(weightsByValue).map(([value, weight]) => ({ value, weight }));

/** `code` is the GeoNames code of a metropolitan region, or the country code of an overseas one. */
export const REGION_WEIGHTS = [
  { region: "Provence-Alpes-Côte d'Azur", code: '93', weight: 1436 },
  { region: 'Occitanie', code: '76', weight: 1189 },
  { region: 'Hauts-de-France', code: '32', weight: 1128 },
  { region: 'Nouvelle-Aquitaine', code: '75', weight: 1123 },
  { region: 'Auvergne-Rhône-Alpes', code: '84', weight: 982 },
  { region: 'Île-de-France', code: '11', weight: 896 },
  { region: 'Bretagne', code: '53', weight: 490 },
  { region: 'Grand Est', code: '44', weight: 488 },
  { region: 'Pays de la Loire', code: '52', weight: 269 },
  { region: 'Bourgogne-Franche-Comté', code: '27', weight: 229 },
  { region: 'Normandie', code: '28', weight: 171 },
  { region: 'Centre-Val de Loire', code: '24', weight: 139 },
  { region: 'Corse', code: '94', weight: 76 },
  { region: 'La Réunion', code: 'RE', weight: 73 },
  { region: 'Guadeloupe', code: 'GP', weight: 30 },
  // The last three are raised, so that their lists are not nearly empty.
  { region: 'Martinique', code: 'MQ', weight: 24 },
  { region: 'Guyane', code: 'GF', weight: 14 },
  { region: 'Mayotte', code: 'YT', weight: 14 },
];

export const CATEGORY_WEIGHTS = {
  padel: createWeightedValues({
    P25: 1798,
    P50: 2256,
    P100: 2524,
    P250: 1174,
    P500: 515,
    P1000: 54,
    P1500: 12,
    P2000: 6,
  }),
  tennis: createWeightedValues({ TMC: 45, Open: 25, Jeunes: 18, 'Seniors+': 12 }),
};

export const TENNIS_LEVEL_WEIGHTS = createWeightedValues({
  beginner: 30,
  intermediate: 45,
  advanced: 20,
  elite: 5,
});

export const GENDER_WEIGHTS = createWeightedValues({ men: 6477, women: 1165, mixed: 1104 });

export const SURFACE_WEIGHTS = {
  padel: createWeightedValues({ indoor: 60, outdoor: 40 }),
  tennis: createWeightedValues({ hard: 45, clay: 35, indoor: 15, grass: 3, other: 2 }),
};

export const FEDERATION_WEIGHTS = createWeightedValues({ FFT: 94, FSGT: 4, UFOLEP: 2 });

/** By day offset from Monday. */
export const WEEKDAY_WEIGHTS = [1391, 768, 579, 712, 1834, 2085, 1378].map((weight, value) => ({
  value,
  weight,
}));

export const DURATION_WEIGHTS = [
  { value: { min: 1, max: 1 }, weight: 8397 },
  { value: { min: 2, max: 2 }, weight: 140 },
  { value: { min: 3, max: 3 }, weight: 97 },
  { value: { min: 4, max: 7 }, weight: 6 },
  { value: { min: 8, max: 31 }, weight: 13 },
  { value: { min: 32, max: 120 }, weight: 94 },
];
