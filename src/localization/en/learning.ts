export const figure = {
  open: 'Enlarge figure: %{description}',
  viewer: 'Figure',
  close: 'Close figure',
  unavailable: 'Image not available',
};

export const recall = {
  reveal: '%{cue}: hidden. Show it',
  mode: 'Recall mode',
  blank: '(blank)',
  revealHint: 'Shows the next hidden term',
  revealAll: 'Show everything',
  again: 'Again',
  gotIt: 'Got it',
  finished: 'Recall finished. Each card returns when it is due.',
};

export const cardStatus = {
  heading: 'My record',
  label: 'Status of this concept',
  unread: 'Unread',
  read: 'Read',
  known: 'Known',
  save: 'Save this concept',
  unsave: 'Remove from saved concepts',
};

export const topics = {
  filter: 'Filter concepts',
  categories: {
    all: 'All',
    oftenExamined: 'Often examined',
    unread: 'Unread',
    withFigure: 'Figure',
    withTable: 'Table',
    saved: 'Saved',
    needsCheck: 'Needs checking',
  },
  progress: {
    none: { one: '1 concept', other: '%{count} concepts' },
    some: '%{readCount} of %{count} read',
    all: { one: '1 of 1 read', other: 'All %{count} read' },
  },
  startReading: 'Start reading',
  continueReading: 'Continue reading',
  recall: 'Recall',
  quiz: 'Quiz (%{count})',
  empty: {
    unread: {
      title: 'You have read them all',
      message: 'Choose All, and test your memory with Recall or a quiz.',
    },
    saved: {
      title: 'No saved concepts',
      message: 'Tap the bookmark on a concept to keep it here.',
    },
    default: { title: 'No concepts of this kind', message: 'Choose another filter.' },
  },
};

export const atlas = {
  title: 'Tooth atlas',
  summary: '14 teeth from five sides, drawn to scale',
  arches: { maxillary: 'Maxillary', mandibular: 'Mandibular' },
  view: 'View',
  views: {
    facial: 'Facial',
    lingual: 'Lingual',
    mesial: 'Mesial',
    distal: 'Distal',
    occlusal: 'Occlusal',
  },
  features: 'How to identify it',
  dimensionsHeading: 'Average size (mm)',
  dimensions: {
    crownLength: 'Crown length',
    rootLength: 'Root length',
    mesiodistalWidth: 'Mesiodistal width',
    faciolingualWidth: 'Faciolingual width',
    cervicalMesiodistalWidth: 'Mesiodistal at the cervix',
    cervicalFaciolingualWidth: 'Faciolingual at the cervix',
  },
  compare: 'Compare with another tooth',
  comparison: 'Compare teeth',
  stopComparing: 'Stop comparing',
  chooseTooth: 'Choose a tooth',
};

export const annotation = {
  memo: 'Memo',
  displacedMemo: 'Earlier memo, kept by a merge: %{text}',
  discardDisplaced: 'Delete the earlier memo',
  addMemo: 'Add a memo',
  editMemo: 'Edit memo',
  memoField: 'Your memo',
  memoStatus: '%{length}/%{maxLength} characters. Saved as you type.',
  memoTooLong: "That wasn't added: a memo holds up to %{maxLength} characters.",
  done: 'Done',
  mark: 'This looks wrong',
  marked: 'Marked. Share your marks from Settings.',
  reload: "Couldn't load your memo. Retry",
};

export const errorMarks = {
  title: 'Marked as wrong',
  description: 'Review and share what looked wrong',
  shareHint: 'Sharing includes the memos shown here',
  share: 'Share as text',
  shareHeading: 'Marked as wrong in Cuspid %{appVersion}, content %{contentVersion}',
  remove: 'Remove the mark: %{title}',
  removed: 'Mark removed',
  unavailable: 'No longer available',
  emptyTitle: 'Nothing marked',
  emptyMessage: 'Tap "This looks wrong" under a concept or an explanation to list it here.',
};
