import { setClubImage } from './clubImages.js';
import { createClub } from './createClub.js';
import { addManager, removeManager } from './managerCommands.js';
import { requestOrganizerRole, withdrawOrganizerRequest } from './organizerRole.js';

export const clubs = {
  commands: {
    createClub,
    setClubImage,
    addManager,
    removeManager,
    requestOrganizerRole,
    withdrawOrganizerRequest,
  },
};
