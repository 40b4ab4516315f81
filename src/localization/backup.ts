export const backupStrings = {
  settings: {
    dataHeading: 'Your data',
    resetDescription: 'Delete all records and settings on this device',
    resetFilesRemain: 'Your records were deleted, but some files were not. Reset again to retry.',
    aboutHeading: 'About',
    appVersion: 'App version %{version}',
    contentVersion: 'Content version %{version}',
    contentCounts: '%{questions} · %{formattedCount} concepts',
    disclaimerTitle: 'An independent study aid',
    disclaimer:
      'Cuspid is not affiliated with or endorsed by the Korea Health Personnel Licensing Examination Institute, which sets the exam. Its questions are original practice questions, not past papers.',
    authorshipTitle: 'How the content was written',
    authorship:
      'The questions and concepts were written and checked by AI models. They have not been reviewed by a licensed dental technician or by the exam body, and may contain mistakes. Check anything doubtful against your textbooks and the current law.',
    storageTitle: 'What is stored, and where',
    storage:
      'Your study records and settings are stored only on this device. Cuspid has no account, ads or tracking, and never connects to the internet. Removing the app deletes your records, so export a backup first. A backup is not encrypted.',
  },
  licences: {
    title: 'Licences',
    description: 'Open-source software, fonts and statutes',
    selectLicence: 'Choose an item to read its licence',
    statutesHeading: 'Statutes',
    fontsHeading: 'Fonts and icons',
    packagesHeading: 'Open-source software',
    statutes: {
      name: 'Statutes of the Republic of Korea',
      licence: 'Government public work',
      text: 'The Medical Law subject is based on the Medical Service Technologists Act and the Medical Service Act, with their decrees and rules.\n\nThe texts come from github.com/legalize-kr/legalize-kr, a mirror of law.go.kr, as of 31 December 2026. Statute text is a public work of the Korean government and is free to use. The structure and metadata of the mirror are under the MIT licence.\n\nThe English wording in Cuspid is not an official translation.',
    },
  },
  backup: {
    percent: '%{percent}%',
    steps: {
      writing: 'Collecting your records',
      verifying: 'Checking the backup',
      checking: 'Checking the file',
      restoring: 'Restoring your records',
    },
    export: {
      action: 'Export a backup',
      description: 'Save all your records and settings to one file',
      failureTitle: "Couldn't export the backup",
      failures: {
        unsavedChanges:
          "Your latest changes haven't been saved yet, so the backup would miss them. Free up space, then retry.",
        write: "Couldn't save – free up space",
        share: "The share sheet didn't open. Try again.",
      },
      unrestorableTitle: "This backup can't be restored",
      oversized:
        'It is larger than the limit of %{limit} MB. Delete some handwritten notes on your tablet and export again, or keep the file as a copy of your records.',
      invalid:
        'One of your records has a value that Cuspid would refuse (%{detail}). You can still keep the file as a copy of your records.',
      shareAnyway: 'Export anyway',
    },
    restore: {
      action: 'Restore a backup',
      description: 'Replace your data with a backup of up to %{limit} MB',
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
        foreign: {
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
        unreadable: {
          title: "Couldn't read this file",
          message: 'Check that it is downloaded and that this device has free space.',
        },
      },
    },
  },
} as const;
