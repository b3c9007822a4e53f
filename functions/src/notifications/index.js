import { deliverNotification } from './deliverNotification.js';
import { transferDeviceToken } from './transferDeviceToken.js';

export const notifications = { triggers: { deliverNotification, transferDeviceToken } };
