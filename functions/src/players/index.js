import { createProfile } from './createProfile.js';
import { setFollow } from './setFollow.js';

export const players = { commands: { createProfile, setFollow } };
