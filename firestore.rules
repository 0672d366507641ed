rules_version = '2';

// The app reads under these rules, and writes only its user's own profile and
// read marks. Every other write goes through the server. See docs/security.md.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only our server signs custom tokens. Any other provider proves nothing.
    function isSignedIn() {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function membership(workspaceId) {
      return get(/databases/$(database)/documents/workspaces/$(workspaceId)/memberships/$(request.auth.uid)).data;
    }

    function workspace(workspaceId) {
      return get(/databases/$(database)/documents/workspaces/$(workspaceId)).data;
    }

    function isOnTeam(workspaceId) {
      return isSignedIn() && membership(workspaceId).active == true;
    }

    function isMember(workspaceId) {
      return isOnTeam(workspaceId) && workspace(workspaceId).deletedAt == null;
    }

    function isAdmin(workspaceId) {
      return isMember(workspaceId)
        && membership(workspaceId).role in ['owner', 'admin'];
    }

    function altersOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isProfile(user) {
      return user.displayName is string && user.displayName.size() <= 60
        && user.language in ['en', 'es']
        && user.stormAlerts is bool
        && (user.stormMail == null || user.stormMail is bool);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && altersOnly(['displayName', 'language', 'stormAlerts', 'stormMail'])
        && isProfile(request.resource.data);

      match /inbox/{messageId} {
        allow read: if isUser(userId);
        allow update: if isUser(userId)
          && altersOnly(['read'])
          && request.resource.data.read is bool;
      }
    }

    // Public weather, the same for every workspace.
    match /{collection}/{id} {
      allow read: if collection in ['stormSignals', 'storms', 'sourceHealth']
        && isSignedIn();
    }

    match /jobs/{jobId} {
      allow get: if isAdmin(resource.data.workspaceId);
    }

    match /workspaces/{workspaceId} {
      // A deleted workspace's team reads this alone, and so learns to drop their copies.
      allow get: if isOnTeam(workspaceId);

      // A removed member reads their own, and so learns to drop their copy.
      match /memberships/{userId} {
        allow get: if isUser(userId);
        allow read: if isAdmin(workspaceId);
      }

      match /{table}/{rowId} {
        allow read: if table in ['teammates', 'addressCells', 'watchAreas']
          && isMember(workspaceId);

        allow read: if table in ['cellTotals', 'evidenceCases']
          && isAdmin(workspaceId);

        allow read: if table in [
            'pins', 'visits', 'doNotKnockMarks', 'followUps', 'routes', 'deals',
            'dealNotes', 'photos', 'territories', 'tombstones'
          ]
          && isMember(workspaceId)
          && (isAdmin(workspaceId)
            || resource.data.scopes.hasAny(membership(workspaceId).scopes));
      }

      // Every member hears of deletions from the tables that every member reads.
      match /tombstones/{tombstoneId} {
        allow read: if isMember(workspaceId)
          && resource.data.table in ['teammates', 'addressCells', 'watchAreas'];
      }
    }
  }
}
