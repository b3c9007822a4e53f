// No name refers to a season or a holiday, because the loader shifts dates by whole weeks.

const WEEKDAYS = ['lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi', 'dimanche'];
const GENDER_WORDS = { men: 'Messieurs', women: 'Dames', mixed: 'Mixte' };
const CHAMPIONSHIP_DAY_COUNT = 8;

/** "de Lyon", "d’Annecy", "du Mans", "des Abymes". */
function prefixWithPreposition(city) {
  if (/^Les? /.test(city)) {
    return city.replace(/^Le /, 'du ').replace(/^Les /, 'des ');
  }
  return /^[AEÉIÎOU]/.test(city) ? `d’${city}` : `de ${city}`;
}

function getTennisNames({ category, gender, locality }, town) {
  return {
    TMC: [`TMC ${GENDER_WORDS[gender]} ${locality}`, `TMC ${town}`, `TMC ${locality}`],
    Open: [`Open ${town}`, `Tournoi open ${locality}`, `Raquette d’or ${town}`],
    Jeunes: [`Tournoi jeunes ${locality}`, `Trophée des espoirs ${town}`, 'Circuit des 13-16 ans'],
    'Seniors+': [
      `Tournoi seniors ${locality}`,
      `Coupe des +45 ans ${town}`,
      'Challenge des vétérans',
    ],
  }[category];
}

function getPadelNames({ category, level, gender, locality, startTime, weekdayIndex }, town) {
  const weekday = WEEKDAYS[weekdayIndex];
  if (level === 'advanced' || level === 'elite') {
    return [`Grand Prix ${town}`, `Open ${town}`, `Masters ${locality}`, `Trophée ${town}`];
  }
  const namesByLevel = {
    beginner: [`Découverte du ${weekday}`, `Premiers matchs ${locality}`, `Défi ${locality}`],
    intermediate: [`Open ${locality}`, `Challenge ${town}`, `Coupe ${locality}`],
  };
  const eveningNames = [
    `Nocturne ${locality}`,
    `Afterwork du ${weekday}`,
    `Soirée padel ${locality}`,
  ];
  return [
    ...namesByLevel[level],
    ...(startTime >= '18:00'
      ? eveningNames
      : [`Tournoi du ${weekday}`, `Journée padel ${locality}`]),
    `${category} ${GENDER_WORDS[gender]} ${locality}`,
    `Trophée ${locality}`,
  ];
}

export function createName(random, tournament) {
  const { type, city, locality, dayCount } = tournament;
  const town = prefixWithPreposition(city);
  if (dayCount >= CHAMPIONSHIP_DAY_COUNT) {
    return random.helpers.arrayElement([`Championnat ${town}`, `Ligue ${locality}`]);
  }
  const getNames = type === 'tennis' ? getTennisNames : getPadelNames;
  return random.helpers.arrayElement(getNames(tournament, town));
}
