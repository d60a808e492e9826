rules_version = '2';

// The app never opens Firestore and the Admin SDK bypasses these rules, so they only restrict a
// client that calls Firestore directly. Every access that is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isTrimmedText(value, minLength, maxLength) {
      return value is string
        && value == value.trim()
        && value.size() >= minLength
        && value.size() <= maxLength;
    }

    // The limits are those of common/schemas/profile.js. A new User's displayName is empty.
    function isValidProfileUpdate(before, after) {
      return after.diff(before).affectedKeys().hasOnly([
          'displayName', 'bio',
          'notifyConcerts', 'notifyReleases', 'notifyTrivia', 'notifyCityConcerts'
        ])
        && (after.displayName == before.displayName || isTrimmedText(after.displayName, 2, 30))
        && isTrimmedText(after.bio, 0, 160)
        && after.notifyConcerts is bool
        && after.notifyReleases is bool
        && after.notifyTrivia is bool
        && after.notifyCityConcerts is bool;
    }

    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      allow get: if isOwner();
      allow update: if isOwner() && isValidProfileUpdate(resource.data, request.resource.data);
    }
  }
}
