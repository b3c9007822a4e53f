import { number, object } from 'yup';
import { createGeohash } from '../geo.js';
import { createTextSchema, regionSchema } from '../schemas.js';
import { createSearchPrefixes } from '../searchText.js';
import { isInTerritory } from '../tournaments/territories.js';

export const MAX_CLUB_NAME_LENGTH = 50;
export const MAX_ADDRESS_LENGTH = 120;
export const MAX_COURT_COUNT = 60;
export const MAX_MANAGER_COUNT = 10;
export const CLUB_IMAGE_FIELDS = ['logoUrl', 'coverUrl'];

export const clubSchema = object({
  name: createTextSchema({ minLength: 2, maxLength: MAX_CLUB_NAME_LENGTH }),
  address: createTextSchema({ minLength: 5, maxLength: MAX_ADDRESS_LENGTH }),
  region: regionSchema,
  courts: number().required().integer().min(1).max(MAX_COURT_COUNT),
  position: object({ lat: number().required(), lng: number().required() })
    .default(null)
    .required('validation.required')
    .test(
      'inTerritory',
      'validation.clubPosition',
      (position, { parent }) => !position || isInTerritory({ ...position, region: parent.region }),
    ),
});

/** Returns the stored fields for values of `clubSchema`: those that a manager writes directly. */
export function createClubFields({ name, address, region, courts, position }) {
  return {
    name,
    searchPrefixes: createSearchPrefixes(name),
    address,
    region,
    courts,
    lat: position.lat,
    lng: position.lng,
    geohash: createGeohash(position),
  };
}

export function createClubDocument({ values, managerId, currentTime }) {
  return {
    ...createClubFields(values),
    logoUrl: null,
    coverUrl: null,
    imageUploaderIds: [],
    managerIds: [managerId],
    followerCount: 0,
    isVerified: false,
    isArchived: false,
    createdAt: currentTime,
  };
}

export function canManageClub(club, userId) {
  return !club.isArchived && club.managerIds.includes(userId);
}

/** A media URL ends with `/<uploader id>/<file id>`. */
export function getUploaderId(url) {
  return url ? url.split('/').slice(-2)[0] : null;
}

/** Completes `changes` to the images with the list by which account deletion finds them. */
export function createImageUpdate(club, changes) {
  const images = { ...club, ...changes };
  const uploaderIds = CLUB_IMAGE_FIELDS.map((field) => getUploaderId(images[field]));
  return { ...changes, imageUploaderIds: [...new Set(uploaderIds.filter(Boolean))] };
}
