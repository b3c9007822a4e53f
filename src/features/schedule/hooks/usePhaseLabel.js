import { getPhase } from '@rebond/functions/domain/schedule/phase';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../../utils/useCurrentTime';

/** "Starts in 5 days", "In progress", "Cancelled". With the `context` 'short': "In 5 days". */
export function usePhaseLabel(tournament, context) {
  const { t } = useTranslation();
  const { name, dayCount } = getPhase(tournament, useCurrentTime());
  return t(`schedule.phases.${name}`, { count: dayCount, context });
}
