import { arrayRemove, arrayUnion } from 'firebase/firestore';
import { updateDocument, watchDocument } from '../../../api/firestore';

export function watchSettings(firebase, userId) {
  return watchDocument(firebase, `settings/${userId}`);
}

export function saveLanguage(firebase, userId, language) {
  return updateDocument(firebase, `settings/${userId}`, { language });
}

export function saveCategory(firebase, userId, { category, isEnabled }) {
  return updateDocument(firebase, `settings/${userId}`, {
    mutedCategories: isEnabled ? arrayRemove(category) : arrayUnion(category),
  });
}
