rules_version = '2';

// A client writes one kind of document: a new upload of its own. The server writes everything else.
// Reads follow COLLECTIONS in packages/domain/src/documents/collections.ts.
service cloud.firestore {
  match /databases/{database}/documents/stores/{storeId} {
    function belongsToStore() {
      return request.auth != null && request.auth.token.get('storeId', null) == storeId;
    }

    function getMember() {
      return get(/databases/$(database)/documents/stores/$(storeId)/members/$(request.auth.uid)).data;
    }

    // An edit of the member raises claimsVersion, which invalidates older tokens at once.
    function isActiveMember() {
      return belongsToStore()
        && getMember().active
        && getMember().claimsVersion == request.auth.token.claimsVersion;
    }

    function hasPermission(permission) {
      return isActiveMember()
        && (request.auth.token.role == 'owner' || permission in request.auth.token.permissions);
    }

    function isOwnDocument() {
      return isActiveMember() && resource.data.memberId == request.auth.uid;
    }

    // A deactivated member can still deliver queued sales until the deadline, but not from a closed session.
    function mayUpload() {
      return belongsToStore()
        && request.auth.token.claimsVersion >= getMember().get('minClaimsVersion', 1)
        && (getMember().active
          || (getMember().uploadDeadlineMs != null && request.time.toMillis() < getMember().uploadDeadlineMs));
    }

    match /uploads/{uploadId} {
      allow get: if belongsToStore() && resource.data.authorId == request.auth.uid;
      allow create: if mayUpload()
        && request.resource.data.keys().hasOnly(['authorId', 'itemsJson'])
        && request.resource.data.authorId == request.auth.uid
        && request.resource.data.itemsJson is string
        && request.resource.data.itemsJson.toUtf8().size() <= 200000;
    }

    // With a stale token or after deactivation, this is how the app learns what changed.
    match /members/{memberId} {
      allow get: if belongsToStore() && memberId == request.auth.uid;
    }

    match /{collection}/{id} {
      allow read: if collection in [
          'profile', 'members', 'products', 'photos', 'stock', 'customers', 'balances', 'priceLists', 'listPrices', 'promotions',
          'floorPlans'
        ] && isActiveMember();
      allow read: if collection in ['shifts', 'sales', 'saleReturns', 'cashMovements', 'payments', 'invoices']
        && (hasPermission('viewAllShifts') || isOwnDocument());
      allow read: if collection == 'layaways' && hasPermission('sell');
      allow read: if collection == 'costVersions' && hasPermission('viewCost');
      allow read: if collection in ['saleCosts', 'shiftCosts', 'salesSummaries', 'expenses'] && hasPermission('viewProfit');
      allow read: if collection == 'creditMovements' && hasPermission('takeCustomerPayments');
      allow read: if collection == 'countSessions' && hasPermission('manageInventory');
      allow read: if collection == 'stockMovements' && hasPermission('manageInventory')
        && (hasPermission('viewCost') || isOwnDocument());
      allow read: if collection in ['suppliers', 'purchaseOrders'] && hasPermission('managePurchasing');
      allow read: if collection in ['invites', 'reviewFlags', 'subscriptions'] && hasPermission('manageStore');
      allow read: if collection == 'rejectedItems' && (hasPermission('manageStore') || isOwnDocument());
      allow read: if collection == 'notifications' && isOwnDocument();
    }
  }
}
