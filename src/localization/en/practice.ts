export const practice = {
  answeredToday: {
    zero: 'Nothing answered yet today',
    one: '1 answered today',
    other: '%{formattedCount} answered today',
  },
  streakLabel: 'Study streak: %{streak}',
  randomTitle: 'A bit of everything',
  randomSummary: '%{questions}, %{subjectCount}\u00a0subjects',
  randomAll: 'Random all',
  subjects: 'Subjects',
  subjectLabel: '%{name}, %{questions}, accuracy %{accuracy}',
  resumeTitle: 'Pick up where you left off',
  resumeSummary: '%{name} · %{answeredCount} of %{questionCount} answered',
  resume: 'Resume',
  resultTitle: 'Your result is ready',
  dismissResume: 'Dismiss unfinished session',
  lengthPrompt: 'How many questions?',
  lengthAll: 'All',
  start: { one: 'Start 1 question', other: 'Start %{formattedCount} questions' },
  modes: {
    subject: 'Subject practice',
    random: 'Random all',
    folder: 'Folder re-solve',
    retry: 'Retry missed',
    concept: 'Concept practice',
    topic: 'Topic practice',
    review: 'Review',
    bookmarks: 'Bookmarks',
    search: 'Search results',
    exam: 'Mock exam',
  },
};

export const question = {
  leave: 'Leave session',
  progress: 'Question %{number} of %{total}',
  addBookmark: 'Bookmark this question',
  removeBookmark: 'Remove bookmark',
  choiceLabel: '%{marker}. %{text}',
  choiceStates: { correct: 'correct answer', wrong: 'your answer, wrong' },
  trueMarker: 'O',
  falseMarker: 'X',
  true: 'True',
  false: 'False',
  promptChoice: 'Tap the best answer',
  promptTrueFalse: 'True or false?',
  correct: 'Correct!',
  wrong: 'Not quite. The answer is %{answer}.',
  answerIs: 'The answer is %{answer}.',
  choiceAnswer: '%{marker}',
  trueFalseAnswer: '%{text} (%{marker})',
  choicesBelow: 'Choices below',
  readConcept: 'Read: %{title}',
  next: 'Next',
  seeResults: 'See results',
  unavailable: 'Question no longer available',
  unavailableHint: 'It was removed in a content update.',
};

export const result = {
  headlines: {
    perfect: 'Perfect round',
    strong: 'Strong round',
    fair: 'Getting there',
    weak: 'Keep at it',
  },
  scoreLabel: '%{correctCount} of %{questionCount} correct',
  score: 'Score',
  time: 'Time',
  missed: 'Missed',
  missedQuestions: 'Missed questions',
  retryMissed: 'Retry missed',
  done: 'Done',
  backToHome: 'Back to home',
};

export const review = {
  dueCount: { zero: 'Nothing due', one: '1 due', other: '%{formattedCount} due' },
  dueTitle: { one: '1 question is due', other: '%{formattedCount} questions are due' },
  explanation:
    'Questions come back just before you are likely to forget them. The most overdue go first.',
  bySubject: 'Due by subject',
  emptyTitle: 'Nothing to review yet',
  emptyMessage:
    'Every question you answer is scheduled here. One you miss comes back the next day.',
  doneTitle: 'All caught up',
  nextDue: 'Next review: %{date}',
};

export const bookmarks = {
  savedCount: { zero: 'None saved', one: '1 saved', other: '%{formattedCount} saved' },
  practise: 'Practise bookmarks',
  removed: 'Bookmark removed',
  emptyTitle: 'No bookmarks yet',
  emptyMessage: 'Tap the bookmark on any question to keep it here.',
};
