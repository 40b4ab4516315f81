export const app = { name: 'Cuspid', subtitle: 'Dental technician exam study' };

export const common = {
  back: 'Back',
  undo: 'Undo',
  cancel: 'Cancel',
  close: 'Close',
  closeDialog: 'Close dialog',
  delete: 'Delete',
  retry: 'Retry',
  save: 'Save',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  loading: 'Loading',
  noValue: '–',
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  goToPractice: 'Go to Practice',
  showInLanguage: { ko: 'Show in Korean', en: 'Show in English' },
  dayCount: { one: '1 day', other: '%{formattedCount} days' },
  questionCount: { one: '1 question', other: '%{formattedCount} questions' },
};

/** date-fns patterns. */
export const formats = {
  dates: {
    day: 'd',
    month: 'MMM',
    weekday: 'EEEE',
    dayAndMonth: 'd MMM',
    medium: 'd MMM yyyy',
    long: 'd MMMM yyyy',
    shortWeekday: 'EEE',
    monthAndDay: 'd MMMM',
    monthAndYear: 'MMMM yyyy',
    withWeekday: 'EEE d MMM yyyy',
  },
  time: 'HH:mm',
};

export const tabs = {
  label: 'Main sections',
  PracticeTab: 'Practice',
  ConceptsTab: 'Concepts',
  WrongNotesTab: 'Wrong Notes',
  StatsTab: 'Stats',
  NotesTab: 'Notes',
  SettingsTab: 'Settings',
};

export const errors = {
  save: {
    storage: "Couldn't save – free up space",
    unexpected: "Couldn't save a change – an unexpected error, not a lack of space",
  },
  discardChange: 'Discard the unsaved change',
  share: "The share sheet didn't open. Try again.",
  loadTitle: "Couldn't load this",
  loadMessage: 'Your records are still on this device. Try again.',
  renderTitle: 'Something went wrong',
  renderMessage: 'Your study records are safe. Go back to the start and carry on.',
  renderAction: 'Back to the start',
};

export const startup = {
  contentUpdated: 'Questions and concepts updated to version %{version}',
  content: {
    title: "Couldn't read the study content",
    message: 'Your records are untouched. Try again, or install the latest version of Cuspid.',
  },
  database: {
    title: "Couldn't open your study records",
    message: 'Nothing has been deleted. Free up some space on this device, then try again.',
  },
  newerSchema: {
    title: 'Your records need a newer Cuspid',
    message: 'They were saved by a later version of the app. Update Cuspid to open them.',
  },
};

export const search = {
  clear: 'Clear search',
  kindLabel: 'Show results',
  kinds: { cards: 'Concepts %{formattedCount}', questions: 'Questions %{formattedCount}' },
  practise: 'Practise these questions',
};
