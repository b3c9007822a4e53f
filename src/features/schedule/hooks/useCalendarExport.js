import { createCalendarEvent } from '@rebond/functions/domain/schedule/calendarEvent';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';

/** Returns `exportToCalendar(tournament)`, which opens the phone's event editor. */
export function useCalendarExport() {
  const { calendar } = useServices();
  const { showError } = useToast();
  return (tournament) => calendar.addEvent(createCalendarEvent(tournament)).catch(showError);
}
