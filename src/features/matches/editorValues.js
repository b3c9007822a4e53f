import { getSlots } from '@rebond/functions/domain/matches/lineup';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import { subHours } from 'date-fns/subHours';

const EVENING_TIME = { hours: 19, minutes: 0, seconds: 0, milliseconds: 0 };
const MATCH_DURATION_HOURS = 2;

/** Tomorrow evening, or for a match that `isPlayed`, one that has just ended. */
export function getSuggestedTime(currentTime, { isPlayed }) {
  const date = isPlayed
    ? startOfHour(subHours(currentTime, MATCH_DURATION_HOURS))
    : set(addDays(currentTime, 1), EVENING_TIME);
  return date.getTime();
}

export function getEditedMatchValues(match) {
  const { scheduledAt, venueText, clubId, goldenPoint, openSlotIndexes } = match;
  return { scheduledAt, venueText, clubId, goldenPoint, openSlotIndexes, slots: getSlots(match) };
}

/** The first time after both arguments that has the weekday and clock time of `previousTime`. */
function getNextWeeklyTime(previousTime, currentTime) {
  const elapsedWeekCount = Math.max(0, differenceInWeeks(currentTime, previousTime));
  return addWeeks(previousTime, elapsedWeekCount + 1).getTime();
}

/** A rematch takes its venue, format, weekday and clock time from `previousMatch`. */
export function getNewMatchValues({ slots, previousMatch, isPlayed, currentTime }) {
  const { venueText = '', clubId = null, goldenPoint = false } = previousMatch ?? {};
  const scheduledAt = previousMatch
    ? getNextWeeklyTime(previousMatch.scheduledAt, currentTime)
    : getSuggestedTime(currentTime, { isPlayed });
  return { scheduledAt, venueText, clubId, goldenPoint, openSlotIndexes: [], slots };
}

/**
 * Returns the lineup with `userId` ('' for nobody) in the slot. A player who already holds another
 * slot swaps with it.
 */
export function assignSlot({ slots, openSlotIndexes }, slotIndex, { userId = '', isOpen = false }) {
  const previousIndex = userId ? slots.indexOf(userId) : -1;
  const nextSlots = slots.map((id, index) => {
    if (index === slotIndex) {
      return userId;
    }
    return index === previousIndex ? slots[slotIndex] : id;
  });
  const otherOpenIndexes = openSlotIndexes.filter((index) => index !== slotIndex);
  return {
    slots: nextSlots,
    openSlotIndexes: isOpen ? [...otherOpenIndexes, slotIndex].sort() : otherOpenIndexes,
  };
}
