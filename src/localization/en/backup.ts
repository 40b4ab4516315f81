export const backup = {
  percent: '%{percent}%',
  steps: {
    writing: 'Collecting your records',
    verifying: 'Checking the backup',
    checking: 'Checking the file',
    merging: 'Merging your records',
    restoring: 'Restoring your records',
  },
  export: {
    action: 'Export a backup',
    description: 'Save all your records and settings to one file',
    never: 'No backup yet',
    last: 'Last backup: %{time}',
    failureTitle: "Couldn't export the backup",
    failures: {
      unsavedChanges:
        "Your latest changes haven't been saved yet, so the backup would miss them. Free up space, then retry.",
      storage: "Couldn't save – free up space",
      unexpected: 'Something unexpected went wrong. Your records are unchanged.',
      share: "The share sheet didn't open. Try again.",
    },
    unrestorableTitle: "This backup can't be restored",
    oversized:
      'It is larger than the limit of %{limit} MB. Delete some handwritten notes on your tablet and export again, or keep the file as a copy of your records.',
    invalid:
      'One of your records has a value that Cuspid would refuse (%{detail}). You can still keep the file as a copy of your records.',
    shareAnyway: 'Export anyway',
  },
  merge: {
    title: 'Merge this backup?',
    explanation: 'Answers and notes from both devices are kept. The settings of this device stay.',
    categories: {
      attempts: 'Answers',
      recalls: 'Recall practice',
      exams: 'Mock exams',
      wrongItems: 'Wrong notes',
      bookmarks: 'Bookmarks',
      cardStatuses: 'Concepts read',
      savedCards: 'Saved concepts',
      memos: 'Memos',
      errorMarks: 'Marked as wrong',
      notes: 'Handwritten notes',
    },
    added: '%{formattedCount} added',
    changed: '%{formattedCount} changed',
    removed: '%{formattedCount} removed',
    nothingNew: 'This device already has everything in this backup.',
    conflicts: {
      one: '1 note was changed on both devices. Both versions are kept.',
      other:
        '%{formattedCount} notes were changed on both devices. Both versions of each are kept.',
    },
    copySuffix: '(version of %{date}, %{time})',
    confirm: 'Merge with this device',
    replaceInstead: 'Replace instead',
    done: 'Backup merged',
  },
  restore: {
    action: 'Merge or restore a backup',
    description: 'Add another device’s records, or replace yours. Up to %{limit} MB',
    confirmTitle: 'Restore this backup?',
    createdOn: 'Exported on %{date}',
    counts: {
      attempts: 'Answers',
      wrongItems: 'Wrong notes',
      bookmarks: 'Bookmarks',
      exams: 'Mock exams',
      notes: 'Handwritten notes',
    },
    hiddenNotes: 'Handwritten notes in this backup are kept, and appear on a tablet.',
    warning: 'It replaces all records and settings on this device. This cannot be undone.',
    confirm: 'Replace my data',
    done: 'Backup restored',
    chooseAnother: 'Choose another file',
    unchanged: 'Nothing on this device was changed.',
    failures: {
      oversized: {
        title: 'This file is too large',
        message: 'Cuspid restores backups of up to %{limit} MB.',
      },
      truncated: {
        title: 'This file is incomplete',
        message: 'Its end is missing. Download or send it again.',
      },
      unknownFormat: {
        title: 'This is not a Cuspid backup',
        message: 'Choose a file made by Export a backup. Its name starts with cuspid-backup.',
      },
      newer: {
        title: 'This backup needs a newer Cuspid',
        message: 'It was made by a later version of the app. Update Cuspid to restore it.',
      },
      damaged: {
        title: 'This backup is damaged',
        message: 'Part of it is not valid. Export it again, or choose an earlier backup.',
      },
      storage: {
        title: 'Not enough space',
        message: 'Free up about four times the size of the backup, then try again.',
      },
      unreadable: {
        title: "Couldn't read this file",
        message: 'Check that it is downloaded and that this device has free space.',
      },
    },
  },
};
