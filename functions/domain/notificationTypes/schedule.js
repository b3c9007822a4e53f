// The values of these notifications are the `tournament` summary of a schedule entry. A change of
// tournament adds `supersededId`, the phone's reminder that its alert cancels.
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

const formatDay = (date, locale) => format(parseISO(date), 'EEEE d MMMM', { locale });

function describeDatesInEnglish({ startDate, endDate, startTime }) {
  const start = `${formatDay(startDate, enGB)}${startTime ? ` at ${startTime}` : ''}`;
  return startDate === endDate ? `on ${start}` : `from ${start} to ${formatDay(endDate, enGB)}`;
}

function describeDatesInFrench({ startDate, endDate, startTime }) {
  const start = `${formatDay(startDate, fr)}${startTime ? ` à ${startTime}` : ''}`;
  return startDate === endDate ? `le ${start}` : `du ${start} au ${formatDay(endDate, fr)}`;
}

export const scheduleNotificationTypes = {
  tournamentReminder: {
    category: 'tournaments',
    icon: 'alarm',
    en: (tournament) => ({
      title: `Reminder: ${tournament.name}`,
      body: `Played ${describeDatesInEnglish(tournament)}. Venue: ${tournament.venueText}.`,
    }),
    fr: (tournament) => ({
      title: `Rappel\u00a0: ${tournament.name}`,
      body: `Rendez-vous ${describeDatesInFrench(tournament)}. Lieu\u00a0: ${tournament.venueText}.`,
    }),
  },
  tournamentRescheduled: {
    category: 'tournaments',
    icon: 'calendar-sync',
    en: (tournament) => ({
      title: 'Tournament rescheduled',
      body: `${tournament.name} is now played ${describeDatesInEnglish(tournament)}. Venue: ${tournament.venueText}.`,
    }),
    fr: (tournament) => ({
      title: 'Tournoi reprogrammé',
      body: `${tournament.name} se joue désormais ${describeDatesInFrench(tournament)}. Lieu\u00a0: ${tournament.venueText}.`,
    }),
  },
  tournamentRelocated: {
    category: 'tournaments',
    icon: 'map-marker-right',
    en: ({ name, venueText, city }) => ({
      title: 'New venue',
      body: `${name} moves to ${venueText}, ${city}.`,
    }),
    fr: ({ name, venueText, city }) => ({
      title: 'Nouveau lieu',
      body: `${name} change de lieu\u00a0: ${venueText}, ${city}.`,
    }),
  },
  tournamentCancelled: {
    category: 'tournaments',
    icon: 'calendar-remove',
    en: ({ name }) => ({ title: 'Tournament cancelled', body: `${name} will not take place.` }),
    fr: ({ name }) => ({ title: 'Tournoi annulé', body: `${name} n’aura pas lieu.` }),
  },
};
