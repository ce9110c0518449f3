rules_version = '2';

// Whatever is not matched below is denied, including every server-only collection.
// The bounds repeat domain/limits.js. A transaction looks up at most five documents.
service cloud.firestore {
  match /databases/{database}/documents {
    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.trim().size() > 0;
    }

    function isIntegerBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isClockTime(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    // timestamp.date() fails for a day that the month lacks.
    function isCalendarDate(value) {
      return value is string
        && value.matches('(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
    }

    function hasValidId(data, documentId) {
      return documentId.size() <= 128 && data.get('id', documentId) == documentId;
    }

    match /users/{userId} {
      function isValidSettingsUpdate(user) {
        return user.diff(resource.data).affectedKeys().hasOnly(['displayName', 'digestTime', 'remindersOn'])
          && isRequiredText(user.displayName, 30)
          && isClockTime(user.digestTime)
          && user.remindersOn is bool;
      }

      allow get: if isCaller(userId);
      allow update: if isCaller(userId) && isValidSettingsUpdate(request.resource.data);
    }

    match /households/{householdId} {
      function getHousehold() {
        return get(/databases/$(database)/documents/households/$(householdId)).data;
      }

      function isMember() {
        return request.auth != null && request.auth.uid in getHousehold().memberIds;
      }

      function getChorePath(choreId) {
        return /databases/$(database)/documents/households/$(householdId)/chores/$(choreId);
      }

      function getCompletionPath(completionId) {
        return /databases/$(database)/documents/households/$(householdId)/completions/$(completionId);
      }

      // The fields that a completion changes and its undo restores.
      function getOccurrenceState(chore) {
        return {
          'nextDue': chore.nextDue,
          'status': chore.status,
          'lastCompletionId': chore.get('lastCompletionId', null),
          'lastOccurrence': chore.get('lastOccurrence', null)
        };
      }

      allow get: if request.auth != null && request.auth.uid in resource.data.memberIds;

      match /chores/{choreId} {
        function hasValidSchedule(chore) {
          return chore.repeat in ['none', 'daily', 'weekly', 'monthly']
            && isIntegerBetween(chore.interval, 1, 12)
            && chore.weekdays is list
            && chore.weekdays.hasOnly([0, 1, 2, 3, 4, 5, 6])
            && chore.weekdays.toSet().size() == chore.weekdays.size()
            && (chore.repeat != 'weekly' || chore.weekdays.size() > 0)
            && (isIntegerBetween(chore.monthDay, 1, 31) || (chore.monthDay == null && chore.repeat != 'monthly'))
            && isCalendarDate(chore.startDate)
            && isCalendarDate(chore.nextDue)
            && (chore.dueTime == null || isClockTime(chore.dueTime));
        }

        function isValidChore(chore) {
          return chore.keys().hasOnly([
              'id', 'householdId', 'title', 'notes', 'assignee', 'createdBy', 'repeat', 'interval',
              'weekdays', 'monthDay', 'startDate', 'dueTime', 'nextDue', 'reminder', 'status',
              'updatedAt', 'updatedBy', 'lastCompletionId', 'lastOccurrence', 'revision'
            ])
            && hasValidId(chore, choreId)
            && chore.householdId == householdId
            && isRequiredText(chore.title, 60)
            && isText(chore.notes, 300)
            && hasValidSchedule(chore)
            && chore.reminder in ['off', 'at', 'h1', 'd1']
            && chore.status in ['active', 'paused', 'done']
            && chore.updatedAt is timestamp
            && isCaller(chore.updatedBy)
            && (chore.get('lastOccurrence', null) == null || isCalendarDate(chore.lastOccurrence))
            && chore.get('revision', 0) is int;
        }

        function isAssignable(assignee) {
          return assignee == 'either' || assignee in getHousehold().memberIds;
        }

        function isOverChoreLimit() {
          return getHousehold().get('isOverChoreLimit', false);
        }

        function createsCompletion(completionId) {
          return completionId != null
            && !exists(getCompletionPath(completionId))
            && existsAfter(getCompletionPath(completionId))
            && getAfter(getCompletionPath(completionId)).data.choreId == choreId;
        }

        function deletesCompletion(completionId) {
          return completionId != null
            && !existsAfter(getCompletionPath(completionId))
            && exists(getCompletionPath(completionId));
        }

        function isValidCompletionLink(oldId, newId) {
          return newId == oldId || createsCompletion(newId) || deletesCompletion(oldId);
        }

        function isValidCreate(chore) {
          return isCaller(chore.createdBy)
            && isAssignable(chore.assignee)
            && chore.get('lastCompletionId', null) == null
            && !(chore.status == 'active' && isOverChoreLimit());
        }

        // The revision check stops a create that the SDK resends from overwriting a later edit.
        function isValidUpdate(stored, chore) {
          return chore.createdBy == stored.createdBy
            && (chore.assignee == stored.assignee || isAssignable(chore.assignee))
            && (!('revision' in chore) || chore.revision >= stored.get('revision', 0))
            && isValidCompletionLink(stored.get('lastCompletionId', null), chore.get('lastCompletionId', null))
            && !(stored.status != 'active' && chore.status == 'active' && isOverChoreLimit());
        }

        allow read, delete: if isMember();
        allow create: if isMember()
          && isValidChore(request.resource.data)
          && isValidCreate(request.resource.data);
        allow update: if isMember()
          && isValidChore(request.resource.data)
          && isValidUpdate(resource.data, request.resource.data);
      }

      match /completions/{completionId} {
        function isValidCompletion(completion) {
          return completion.keys().hasOnly([
              'id', 'choreId', 'choreTitle', 'householdId', 'occurrenceDate', 'throughDate',
              'completedBy', 'completedAt', 'onTime', 'kind', 'before', 'after'
            ])
            && hasValidId(completion, completionId)
            && completion.choreId is string
            && completion.householdId == householdId
            && isText(completion.get('choreTitle', ''), 60)
            && isCaller(completion.completedBy)
            && completion.completedAt is timestamp
            && completion.onTime is bool
            && completion.kind in ['done', 'skipped']
            && (!('throughDate' in completion) || isValidCatchUp(completion));
        }

        function isValidCatchUp(completion) {
          return completion.kind == 'skipped'
            && isCalendarDate(completion.throughDate)
            && completion.throughDate >= completion.occurrenceDate;
        }

        function advancesChore(completion) {
          let before = getOccurrenceState(get(getChorePath(completion.choreId)).data);
          let chore = getAfter(getChorePath(completion.choreId)).data;
          let after = { 'nextDue': chore.nextDue, 'status': chore.status };
          return before.status == 'active'
            && before.nextDue == completion.occurrenceDate
            && chore.lastCompletionId == completionId
            && (after.status == 'done' || after.nextDue > before.nextDue)
            && completion.get('before', before) == before
            && completion.get('after', after) == after;
        }

        function restoresChore(completion) {
          let current = getOccurrenceState(get(getChorePath(completion.choreId)).data);
          let restored = getOccurrenceState(getAfter(getChorePath(completion.choreId)).data);
          return current.lastCompletionId == completionId
            && restored.lastCompletionId != completionId
            && completion.get('before', restored) == restored;
        }

        allow read: if isMember();
        allow create: if isMember()
          && isValidCompletion(request.resource.data)
          && advancesChore(request.resource.data);
        allow delete: if isMember()
          && isCaller(resource.data.completedBy)
          && restoresChore(resource.data);
      }
    }
  }
}
