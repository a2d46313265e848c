rules_version = '2';

// Whatever is not allowed here is denied. Clients make all other changes through dispatchOperation.
service cloud.firestore {
  match /databases/{database}/documents {
    function isCurrentSession(user) {
      return request.auth.token.auth_time * 1000 >= user.get('sessionsValidFrom', 0);
    }

    // An ID token outlives a password reset or a deletion by up to an hour, so the profile decides.
    function isSignedIn() {
      return request.auth != null
        && isCurrentSession(get(/databases/$(database)/documents/users/$(request.auth.uid)).data);
    }

    function isOwnDocument() {
      return isSignedIn() && request.auth.uid == resource.data.userId;
    }

    function isInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function hasCoordinates(value) {
      return isInRange(value.lat, -90, 90) && isInRange(value.lng, -180, 180);
    }

    function isCity(city) {
      return city.keys().hasOnly(['id', 'name', 'stateCode', 'lat', 'lng'])
        && city.id.matches('[0-9]{7}')
        && isText(city.name, 100) && city.name != ''
        && city.stateCode.matches('[A-Z]{2}')
        && hasCoordinates(city);
    }

    function isLocation(location) {
      return location.keys().hasOnly(['lat', 'lng']) && hasCoordinates(location);
    }

    function isToggleMap(toggles) {
      return toggles.keys().hasOnly(['receiptReady', 'priceDrop', 'listInvite'])
        && toggles.receiptReady is bool
        && toggles.priceDrop is bool
        && toggles.listInvite is bool;
    }

    // The same fields as userSettingsSchema in domain/src/accounts/user.ts.
    function changesOnlyValidSettings(user) {
      return user.diff(resource.data).affectedKeys().hasOnly([
          'displayName', 'homeCity', 'radiusKm', 'defaultShare',
          'locationConsent', 'lastLocation', 'language', 'notificationToggles'
        ])
        && isText(user.displayName, 60)
        && (user.homeCity == null || isCity(user.homeCity))
        && isInRange(user.radiusKm, 1, 20)
        && user.defaultShare is bool
        && user.locationConsent is bool
        && (user.lastLocation == null || (user.locationConsent && isLocation(user.lastLocation)))
        && user.language in ['pt', 'en']
        && isToggleMap(user.notificationToggles);
    }

    match /users/{userId} {
      function isOwnProfile() {
        return request.auth != null && request.auth.uid == userId
          && (resource == null || isCurrentSession(resource.data));
      }

      allow get: if isOwnProfile();
      allow update: if isOwnProfile() && changesOnlyValidSettings(request.resource.data);
    }

    match /cellRevisions/{cellId} {
      allow get: if isSignedIn();
      // The largest radius touches 12 cells.
      allow list: if isSignedIn() && request.query.limit <= 12;
    }

    match /receipts/{receiptId} {
      allow read: if isOwnDocument();
    }

    match /receiptDetails/{receiptId} {
      allow read: if isOwnDocument();
    }

    match /alerts/{alertId} {
      allow read: if isOwnDocument();
    }

    match /notifications/{notificationId} {
      allow read: if isOwnDocument();
    }

    match /entitlements/{entitlementId} {
      allow read: if isOwnDocument();
    }

    match /rewardProgress/{progressId} {
      allow read: if isOwnDocument();
    }

    match /lists/{listId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;
    }
  }
}
