import { createDeepLink, paths } from '../links.js';
import { getRegion } from '../regions.js';
import { addCalendarDays, getStartInstant } from '../tournaments/dates.js';
import { MINUTE_MS } from '../time.js';

/** No listing gives an end time, so the event runs until 23:59 on the last day. */
export function createCalendarEvent(tournament) {
  const { id, name, endDate, region, venueText, city, registrationInfo } = tournament;
  const nextDay = { startDate: addCalendarDays(endDate, 1), startTime: '00:00', region };
  return {
    title: name,
    startTime: getStartInstant(tournament),
    endTime: getStartInstant(nextDay) - MINUTE_MS,
    timeZone: getRegion(region).timeZone,
    location: `${venueText}, ${city}`,
    notes: [registrationInfo, createDeepLink(paths.tournament(id))].filter(Boolean).join('\n\n'),
  };
}
