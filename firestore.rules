rules_version = '2';

// Whatever is not allowed here is refused. Functions use the Admin SDK, which these don't bind.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A token outlives its account by up to an hour, so the user's document is what counts.
    function hasAccount() {
      return request.auth != null && exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function isModerator() {
      return hasAccount() && request.auth.token.get('role', '') == 'moderator'
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.role == 'moderator';
    }

    function isPremiumOwner(data) {
      let entitlement = /databases/$(database)/documents/entitlements/$(data.userId);
      return isUser(data.userId) && hasAccount() && exists(entitlement)
        && get(entitlement).data.premium == true
        && (get(entitlement).data.expiresAt == null || get(entitlement).data.expiresAt > request.time);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(data, fields) {
      return data is map && data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, longest) {
      return value is string && value.size() <= longest;
    }

    function isName(value) {
      return isText(value, 40) && value.trim().size() > 0;
    }

    function isCount(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function hasPosition(data) {
      return data.lat is number && data.lat >= -90 && data.lat <= 90
        && data.lng is number && data.lng >= -180 && data.lng <= 180;
    }

    match /users/{userId} {
      function hasValidSettings(user) {
        return isCount(user.alertRadiusKm, 1, 10) && user.units == 'metric'
          && user.voiceOn is bool && user.shareSpeeds is bool;
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['alertRadiusKm', 'units', 'voiceOn', 'shareSpeeds'])
        && hasValidSettings(request.resource.data);
    }

    match /entitlements/{userId} {
      allow get: if isUser(userId);
    }

    match /riskZones/{zoneId} {
      allow read: if true;
    }

    match /reports/{reportId} {
      allow read: if resource.data.status == 'active' || isModerator();
    }

    // A user id across pins would show where a person drives, so these are kept apart.
    match /reportAuthors/{reportId} {
      allow read: if isUser(resource.data.authorId);
    }

    match /reportVotes/{voteId} {
      allow read: if isUser(resource.data.userId);
    }

    // Rules can't check geometry or counts, so shapes are saved through a function.
    match /avoidZones/{zoneId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isPremiumOwner(resource.data) && changesOnly(['name', 'enabled'])
        && isName(request.resource.data.name) && request.resource.data.enabled is bool;
      allow delete: if isPremiumOwner(resource.data);
    }

    match /favourites/{favouriteId} {
      function isFavourite(place) {
        return hasExactly(place, ['userId', 'name', 'lat', 'lng', 'address', 'position'])
          && isName(place.name) && hasPosition(place) && isText(place.address, 200)
          && isCount(place.position, 0, 1000000);
      }

      allow read: if isUser(resource.data.userId);
      allow create: if isPremiumOwner(request.resource.data) && isFavourite(request.resource.data);
      allow update: if isPremiumOwner(resource.data) && changesOnly(['name', 'position'])
        && isFavourite(request.resource.data);
      allow delete: if isPremiumOwner(resource.data);
    }

    match /trips/{tripId} {
      function isTripEnd(end) {
        return hasExactly(end, ['lat', 'lng', 'label']) && hasPosition(end) && isText(end.label, 200);
      }

      function isTrip(trip) {
        return hasExactly(trip, ['userId', 'origin', 'destination', 'polyline', 'safetyLabel',
            'startedAt', 'endedAt', 'distanceM', 'hazardsAvoided'])
          && isTripEnd(trip.origin) && isTripEnd(trip.destination) && isText(trip.polyline, 100000)
          && trip.safetyLabel in ['Clear', 'Reduced risk', 'Safest available']
          && trip.startedAt is timestamp && trip.endedAt is timestamp && trip.startedAt <= trip.endedAt
          && isCount(trip.distanceM, 0, 2000000) && isCount(trip.hazardsAvoided, 0, 10000);
      }

      allow read: if isUser(resource.data.userId);
      allow create: if isPremiumOwner(request.resource.data) && isTrip(request.resource.data);
      // A phone that missed the reply sends the same trip again.
      allow update: if isPremiumOwner(resource.data) && changesOnly([]);
      allow delete: if isPremiumOwner(resource.data);
    }

    match /sharePositions/{sessionId} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
