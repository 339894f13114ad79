rules_version = '2';

// Any path without a match below is closed to clients and is reached through callables.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getMembership(conventionId) {
      return get(/databases/$(database)/documents/memberships/$(conventionId + '_' + request.auth.uid)).data;
    }

    function isMember(conventionId) {
      return isSignedIn() && getMembership(conventionId).status == 'active';
    }

    function isClientId(value) {
      return value is string && value.matches('[A-Za-z0-9]{20}');
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isValidProfile(profile) {
      let fields = ['displayName', 'contactNote', 'pushNewTables', 'pushMyGames',
        'remindersEnabled', 'blockedUserIds', 'createdAt'];
      return profile.keys().hasOnly(fields)
        && isText(profile.displayName, 2, 40)
        && (profile.get('contactNote', null) == null || isText(profile.contactNote, 0, 200))
        && profile.pushNewTables is bool
        && profile.pushMyGames is bool
        && profile.get('remindersEnabled', true) is bool
        && profile.get('blockedUserIds', []) is list
        && profile.get('blockedUserIds', []).size() <= 500;
    }

    match /users/{userId} {
      function canWriteProfile() {
        return isUser(userId)
          && isValidProfile(request.resource.data)
          && !exists(/databases/$(database)/documents/deletedUsers/$(userId));
      }

      allow get: if isUser(userId);
      allow create: if canWriteProfile() && request.resource.data.createdAt == request.time;
      allow update: if canWriteProfile()
        && request.resource.data.createdAt == resource.data.createdAt;
    }

    match /conventions/{conventionId} {
      allow get: if isMember(conventionId);
    }

    match /memberships/{membershipId} {
      // `get` checks the id, because `resource` is null for a deleted member.
      allow get: if isUser(membershipId.split('_')[1]) || isMember(membershipId.split('_')[0]);
      allow list: if isUser(resource.data.userId) || isMember(resource.data.conventionId);
    }

    match /rooms/{roomId} {
      allow read: if isMember(resource.data.conventionId);
    }

    match /games/{bggId} {
      allow get: if isSignedIn();
    }

    match /tables/{tableId} {
      allow read: if isMember(resource.data.conventionId);
    }

    match /signups/{signupId} {
      allow read: if isMember(resource.data.conventionId);
    }

    match /lfgPosts/{postId} {
      // A link can outlive its post, and the app must tell that from a refusal.
      allow get: if isSignedIn() && resource == null;
      allow read: if isMember(resource.data.conventionId);
    }

    match /messages/{messageId} {
      function isValidMessage(message) {
        let fields = ['conventionId', 'threadId', 'userId', 'text', 'sentAt', 'updatedAt', 'deleted'];
        return message.keys().hasOnly(fields)
          && isText(message.text, 1, 1000)
          && message.sentAt == request.time
          && message.updatedAt == request.time
          && message.deleted == false;
      }

      function isPostingAllowed(conventionId) {
        return getMembership(conventionId).role == 'organizer'
          || get(/databases/$(database)/documents/conventions/$(conventionId)).data.get('postingPaused', false) == false;
      }

      function isInConvention(path, conventionId) {
        return exists(path) && get(path).data.conventionId == conventionId;
      }

      // A null `threadId` is the convention's main channel.
      function isThreadOf(conventionId, threadId) {
        return threadId == null
          || (isClientId(threadId)
            && (isInConvention(/databases/$(database)/documents/tables/$(threadId), conventionId)
              || isInConvention(/databases/$(database)/documents/lfgPosts/$(threadId), conventionId)));
      }

      // The outbox reads a message back to tell a repeat from a refusal.
      allow get: if isSignedIn() && resource == null;
      allow read: if isMember(resource.data.conventionId);
      allow create: if isClientId(messageId)
        && isUser(request.resource.data.userId)
        && isValidMessage(request.resource.data)
        && isMember(request.resource.data.conventionId)
        && isPostingAllowed(request.resource.data.conventionId)
        && isThreadOf(request.resource.data.conventionId, request.resource.data.threadId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }
  }
}
