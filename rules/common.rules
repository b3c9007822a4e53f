function isSignedIn() {
  return request.auth != null;
}

function isCaller(userId) {
  return isSignedIn() && request.auth.uid == userId;
}

function getData(collectionName, documentId) {
  return get(/databases/$(database)/documents/$(collectionName)/$(documentId)).data;
}

// Rules do not see token revocation, so every write checks the caller's user document.
function isActive() {
  return isSignedIn()
    && !getData('users', request.auth.uid).keys().hasAny(['deletedAt', 'suspendedAt']);
}

function isActiveOwner(userId) {
  return isCaller(userId) && isActive();
}

function isClubManager(clubId) {
  return isActive() && request.auth.uid in getData('clubs', clubId).managerIds;
}

function hasExactKeys(keys) {
  return request.resource.data.keys().hasOnly(keys) && request.resource.data.keys().hasAll(keys);
}

function changesOnly(keys) {
  return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
}

function isUnchanged(key) {
  return request.resource.data[key] == resource.data[key];
}

function isText(value, minLength, maxLength) {
  return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
}

function isId(value) {
  return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
}

function isNumberBetween(value, minimum, maximum) {
  return value is number && value >= minimum && value <= maximum;
}

function isSearchPrefixList(value) {
  return value is list && value.size() <= 400 && value.join('').size() <= 3000;
}

// A media URL ends with `/<uploader id>/<file id>`, and the server removes no other uploader's file.
// It starts with the media store's base URL, since every phone that shows it contacts its host.
function isOwnMediaUrl(value) {
  let prefix = getData('configuration', 'media').baseUrl + '/';
  return isText(value, 1, 500)
    && value[0:prefix.size()] == prefix
    && value.matches('https?://[^?#%\\\\\\s]+/' + request.auth.uid + '/[A-Za-z0-9][A-Za-z0-9._-]*');
}

function isRegion(value) {
  return value in [
    'Auvergne-Rhône-Alpes', 'Bourgogne-Franche-Comté', 'Bretagne', 'Centre-Val de Loire', 'Corse',
    'Grand Est', 'Hauts-de-France', 'Île-de-France', 'Normandie', 'Nouvelle-Aquitaine', 'Occitanie',
    'Pays de la Loire', "Provence-Alpes-Côte d'Azur", 'Guadeloupe', 'Guyane', 'La Réunion',
    'Martinique', 'Mayotte'
  ];
}
