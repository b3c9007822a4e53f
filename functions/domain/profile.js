import { number, object, string } from 'yup';
import { INITIAL_POINTS } from './elo.js';
import { createLocationFields } from './geo.js';
import { createTextSchema, idSchema, regionSchema } from './schemas.js';
import { createSearchPrefixes } from './searchText.js';

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const LEVELS = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5, 5.5, 6, 6.5, 7];
export const SIDES = ['left', 'right', 'both'];
export const LANGUAGES = ['fr', 'en'];

export const profileSchema = object({
  displayName: createTextSchema({ minLength: 2, maxLength: MAX_DISPLAY_NAME_LENGTH }),
  level: number().required('validation.required').oneOf(LEVELS, 'validation.required'),
  side: string().required('validation.required').oneOf(SIDES, 'validation.required'),
  region: regionSchema,
  homeClubId: idSchema.nullable().defined(),
});

export const EMPTY_RELATIONS = {
  followedUserIds: [],
  followedClubIds: [],
  hiddenUserIds: [],
};

/** Returns the `users` document of a new player. */
export function createUserDocument({ userId, profile, position, currentTime }) {
  return {
    authSubject: userId,
    displayName: profile.displayName,
    searchPrefixes: createSearchPrefixes(profile.displayName),
    avatarUrl: null,
    level: profile.level,
    side: profile.side,
    region: profile.region,
    homeClubId: profile.homeClubId,
    ...createLocationFields(position),
    points: INITIAL_POINTS,
    isRanked: false,
    matchCount: 0,
    winCount: 0,
    followerCount: 0,
    followingCount: 0,
    isOrganizer: false,
    createdAt: currentTime,
  };
}

/** False for a missing, deleted or suspended `users` document. */
export function isActivePlayer(user) {
  return Boolean(user) && !user.deletedAt && !user.suspendedAt;
}
