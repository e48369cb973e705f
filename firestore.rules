rules_version = '2';

// Whatever is not matched here belongs to the server alone: feed caches, usage counts, sign-in
// codes, receipts, devices with their alerts, and the marks of deleted accounts.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // An ID token outlives its account by up to an hour, in which it must write nothing back.
    function isLivingOwner(uid) {
      let digest = hashing.sha256(uid).toHexString().lower();
      return isOwner(uid) && !exists(/databases/$(database)/documents/deletedAccounts/$(digest));
    }

    function isText(value, maxSize) {
      return value is string && value.size() <= maxSize;
    }

    function setsOnlyPushToken(before) {
      let after = request.resource.data;
      return after.diff(before).affectedKeys().hasOnly(['pushToken'])
        && isText(after.get('pushToken', ''), 4096);
    }

    // A report is kept for 30 days. The two days over allow for a phone whose clock is fast.
    function isReport(report) {
      return report.keys().hasOnly(
          ['question', 'answer', 'level', 'engine', 'reason', 'createdAt', 'expireAt'])
        && isText(report.question, 2000)
        && isText(report.answer, 6000)
        && report.level in ['beginner', 'intermediate', 'advanced']
        && report.engine in ['builtin', 'model']
        && report.reason in ['wrong', 'unclear', 'advice', 'other']
        && report.createdAt == request.time
        && report.expireAt is timestamp
        && report.expireAt <= request.time + duration.value(32, 'd');
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow create: if isLivingOwner(uid) && setsOnlyPushToken({});
      allow update: if isLivingOwner(uid) && setsOnlyPushToken(resource.data);

      match /reports/{slot} {
        allow read, delete: if isOwner(uid);
        allow create, update: if isLivingOwner(uid)
          && slot.matches('1?[0-9]')
          && isReport(request.resource.data);
      }
    }
  }
}
