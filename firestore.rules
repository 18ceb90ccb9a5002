rules_version = '2';

// Whatever no rule allows is denied. Cloud Functions use the Admin SDK, which these rules do not bind.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collectionName, id) {
      return /databases/$(database)/documents/$(collectionName)/$(id);
    }

    function getData(collectionName, id) {
      return get(getPath(collectionName, id)).data;
    }

    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // An ID token outlives its account by up to an hour, so being signed in is not enough.
    function isRegistered() {
      return isSignedIn() && exists(getPath('users', request.auth.uid));
    }

    function isOwner(userId) {
      return isCaller(userId) && isRegistered();
    }

    function isModerator() {
      return isRegistered() && getData('users', request.auth.uid).role == 'moderator';
    }

    function isEntryVisible(entry) {
      return isCaller(entry.authorId) || (entry.isLocked == false && entry.status == 'active');
    }

    function canModerateEntry(entry) {
      return entry.isLocked == false && isModerator();
    }

    function canRespondToEntry(entry) {
      return isEntryVisible(entry)
        && !getData('accountFlags', request.auth.uid).isSuspended
        && !exists(getPath('userBlocks', entry.authorId + '_' + request.auth.uid));
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isTimestamp(value) {
      return value is int && value >= 0;
    }

    // A pattern counts code points, whereas size() counts an emoji as two.
    function hasMaxLength(text, maxLength) {
      return text.matches('(?s).{1,' + string(maxLength) + '}');
    }

    match /users/{userId} {
      // Rules have no loops, so the items are matched as the lines of one string.
      function isStringList(items, itemPattern, maxCount) {
        let lines = items.join('\n');
        return items.size() <= maxCount
          && lines.split('\n') == items
          && (lines + '\n').matches('(' + itemPattern + '\n)+');
      }

      function hasValidPreferences(user) {
        let changedFields = getChangedFields();
        return changedFields.hasOnly(['interests', 'reminderTime', 'mutedTerms', 'activityReadAt'])
          && (!('interests' in changedFields)
            || isStringList(user.interests, '[\\p{L}\\p{M}\\p{Nd}_]{1,20}', 60))
          && (user.mutedTerms == [] || isStringList(user.mutedTerms, '.{1,40}', 100))
          && (user.reminderTime == null || user.reminderTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]'))
          && isTimestamp(user.activityReadAt);
      }

      // A missing document is readable too, which is how the app learns to open onboarding.
      allow get: if isCaller(userId);
      allow update: if isCaller(userId) && hasValidPreferences(request.resource.data);
    }

    match /accountFlags/{userId} {
      allow get: if isCaller(userId);
      allow read: if isModerator();
    }

    // Onboarding reads nicknames and hashtags before the caller has a users document.
    match /nicknames/{nicknameId} {
      allow get: if isSignedIn();
    }

    match /hashtags/{hashtagId} {
      allow read: if isSignedIn();
    }

    match /entries/{entryId} {
      allow read: if isRegistered()
        && (isEntryVisible(resource.data) || canModerateEntry(resource.data));
    }

    match /comments/{commentId} {
      function getEntry() {
        return getData('entries', resource.data.entryId);
      }

      // The listed code points are the Hangul fillers and the blank Braille cell.
      function hasVisibleCharacter(text) {
        return !text.matches('[\\p{Z}\\p{Cc}\\p{Cf}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}]*');
      }

      // Reads no entry, so that one query can span all entries of the caller.
      allow read: if resource.data.status == 'active' && isOwner(resource.data.entryAuthorId);
      allow read: if isRegistered()
        && (resource.data.status == 'active' || isCaller(resource.data.authorId))
        && isEntryVisible(getEntry());
      allow read: if canModerateEntry(getEntry());

      allow update: if isOwner(resource.data.authorId)
        && resource.data.status == 'active'
        && getChangedFields().hasOnly(['body'])
        && hasMaxLength(request.resource.data.body, 500)
        && hasVisibleCharacter(request.resource.data.body)
        && canRespondToEntry(getEntry());
    }

    match /empathies/{empathyId} {
      function isOwnValidEmpathy(empathy) {
        return isOwner(empathy.userId)
          && empathy.keys().hasOnly(['id', 'entryId', 'userId', 'createdAt'])
          && empathy.id == empathyId
          && empathyId == empathy.entryId + '_' + empathy.userId
          && isTimestamp(empathy.createdAt);
      }

      allow read: if isOwner(resource.data.userId);
      allow create: if isOwnValidEmpathy(request.resource.data)
        && canRespondToEntry(getData('entries', request.resource.data.entryId));
      // A retried creation arrives as an update, and a retried deletion finds no document.
      allow update: if isOwnValidEmpathy(request.resource.data);
      allow delete: if isOwner(empathyId.split('_')[1]);
    }

    match /userBlocks/{userBlockId} {
      function isOwnValidUserBlock(userBlock) {
        return isOwner(userBlock.userId)
          && userBlock.keys().hasOnly(['id', 'userId', 'blockedUserId', 'blockedNickname', 'createdAt'])
          && userBlock.id == userBlockId
          && userBlockId == userBlock.userId + '_' + userBlock.blockedUserId
          && userBlock.blockedUserId != userBlock.userId
          && hasMaxLength(userBlock.blockedNickname, 16)
          && isTimestamp(userBlock.createdAt);
      }

      allow read: if isOwner(resource.data.userId);
      allow create, update: if isOwnValidUserBlock(request.resource.data);
      allow delete: if isOwner(userBlockId.split('_')[0]);
    }

    match /meditations/{meditationId} {
      allow read: if isRegistered();
    }

    match /meditationAudio/{meditationId} {
      allow get: if isRegistered()
        && (getData('meditations', meditationId).priceWatts == 0
          || exists(getPath('unlocks', request.auth.uid + '_' + meditationId))
          || isModerator());
    }

    match /unlocks/{unlockId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /sessions/{sessionId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /wattTransactions/{transactionId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /purchases/{providerPaymentId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /reports/{reportId} {
      allow read: if isModerator();
    }

    match /hiddenTargets/{targetKey} {
      allow read: if isModerator();
    }
  }
}
