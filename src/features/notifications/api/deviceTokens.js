import { serverTimestamp } from 'firebase/firestore';
import { Platform } from 'react-native';
import { deleteDocument, setDocument } from '../../../api/firestore';

function getDeviceTokenPath(userId, token) {
  return `deviceTokens/${userId}_${encodeURIComponent(token)}`;
}

export function saveDeviceToken(firebase, userId, token) {
  return setDocument(firebase, getDeviceTokenPath(userId, token), {
    userId,
    token,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    registeredAt: serverTimestamp(),
  });
}

export function deleteDeviceToken(firebase, userId, token) {
  return deleteDocument(firebase, getDeviceTokenPath(userId, token));
}
