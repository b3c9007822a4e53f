import { getMonth } from '@rebond/functions/domain/time';
import { useCurrentTime } from '../../../utils/useCurrentTime';

/** The `YYYY-MM` month in Paris. */
export function useCurrentMonth() {
  return getMonth(useCurrentTime());
}
