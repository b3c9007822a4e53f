match /notifications/{notificationId} {
  allow read: if isCaller(resource.data.userId);
  allow update: if isActiveOwner(resource.data.userId)
    && changesOnly(['isRead'])
    && request.resource.data.isRead == true;
}

match /settings/{userId} {
  function isValidSettings(settings) {
    return hasExactKeys(['language', 'mutedCategories'])
      && settings.language in ['fr', 'en']
      && settings.mutedCategories is list
      && settings.mutedCategories.size() == settings.mutedCategories.toSet().size()
      && settings.mutedCategories.hasOnly([
        'invitations', 'results', 'tournaments', 'followers', 'live', 'clubs'
      ]);
  }

  allow get: if isCaller(userId);
  allow update: if isActiveOwner(userId) && isValidSettings(request.resource.data);
}

match /deviceTokens/{deviceTokenId} {
  function isValidRegistration(device) {
    return hasExactKeys(['userId', 'token', 'platform', 'registeredAt'])
      && isActiveOwner(device.userId)
      && deviceTokenId.matches(device.userId + '_.+')
      && isText(device.token, 1, 1000)
      && device.platform in ['android', 'ios']
      && device.registeredAt == request.time;
  }

  allow read, delete: if isCaller(resource.data.userId);
  allow create: if isValidRegistration(request.resource.data);
  allow update: if isUnchanged('userId') && isValidRegistration(request.resource.data);
}
