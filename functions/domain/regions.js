export const PARIS_TIME_ZONE = 'Europe/Paris';

function defineRegion(name, lat, lng, timeZone = PARIS_TIME_ZONE) {
  return { name, center: { lat, lng }, timeZone };
}

/** Documents store a region by its name. */
export const REGIONS = [
  defineRegion('Auvergne-Rhône-Alpes', 45.52, 4.54),
  defineRegion('Bourgogne-Franche-Comté', 47.24, 4.81),
  defineRegion('Bretagne', 48.18, -2.84),
  defineRegion('Centre-Val de Loire', 47.48, 1.69),
  defineRegion('Corse', 42.15, 9.11),
  defineRegion('Grand Est', 48.69, 5.62),
  defineRegion('Hauts-de-France', 49.97, 2.78),
  defineRegion('Île-de-France', 48.8, 2.4),
  defineRegion('Normandie', 49.12, 0.11),
  defineRegion('Nouvelle-Aquitaine', 45.19, 0.2),
  defineRegion('Occitanie', 43.7, 2.14),
  defineRegion('Pays de la Loire', 47.47, -0.82),
  defineRegion("Provence-Alpes-Côte d'Azur", 43.96, 6.05),
  defineRegion('Guadeloupe', 16.2, -61.55, 'America/Guadeloupe'),
  defineRegion('Guyane', 4.6, -52.9, 'America/Cayenne'),
  defineRegion('La Réunion', -21.13, 55.53, 'Indian/Reunion'),
  defineRegion('Martinique', 14.65, -61.02, 'America/Martinique'),
  defineRegion('Mayotte', -12.82, 45.15, 'Indian/Mayotte'),
];

export const REGION_NAMES = REGIONS.map((region) => region.name);

export function getRegion(name) {
  return REGIONS.find((region) => region.name === name);
}
