export const exam = {
  inProgress: 'In progress',
  notTaken: 'Not taken yet',
  lastScore: 'Last %{score}',
  chooseScope: 'Would you pass today?',
  scopes: {
    full: 'Full exam',
    foundations: 'Foundations paper',
    law: 'Medical law paper',
    technology: 'Laboratory technology paper',
  },
  planSummary: '%{questionCount} questions · %{minuteCount} min',
  rules:
    'This is practice timing, not the official timetable. The clock pauses when you leave, and answers are marked when you submit or time runs out.',
  start: 'Start exam',
  earlierResults: 'Earlier results',
  noResults: 'No results yet. Sit one paper or the full exam to see where you stand.',
  pausedTitle: 'Paused: %{name}',
  answered: 'Answered',
  flagged: 'Flagged',
  remaining: 'Time left',
  resume: 'Resume exam',
  discard: 'Discard exam',
  discardTitle: 'Discard this exam?',
  discardMessage: 'Its answers are deleted without being marked.',
  confirmDiscard: 'Discard',
  timeLeft: 'Time left %{time}',
  previous: 'Previous question',
  addFlag: 'Flag this question',
  removeFlag: 'Remove flag',
  finish: 'Finish',
  overview: 'Overview',
  draftCounts: '%{answeredCount} answered · %{blankCount} blank · %{flaggedCount} flagged',
  answeredCell: 'Question %{number}, answered',
  blankCell: 'Question %{number}, blank',
  flaggedCell: '%{label}, flagged',
  currentCell: '%{label}, current question',
  submit: 'Submit exam',
  submitTitle: 'Submit your answers?',
  submitMessage: {
    zero: 'You answered every question. Answers cannot be changed afterwards.',
    one: '1 question is blank and will score zero. Answers cannot be changed afterwards.',
    other:
      '%{formattedCount} questions are blank and will score zero. Answers cannot be changed afterwards.',
  },
  confirmSubmit: 'Submit',
  timedOut: 'Time ran out, so your answers were submitted as they stood.',
  estimate: 'An estimate, not an official result',
  verdicts: {
    passed: {
      title: 'Pass',
      message:
        'You scored at least %{overallPercent}% overall and at least %{paperPercent}% in every paper.',
    },
    belowOverall: {
      title: 'Not a pass yet',
      message:
        'Every paper meets the %{paperPercent}% minimum, but a pass also needs %{overallPercent}% overall.',
    },
    belowPaperMinimum: {
      title: 'Not a pass yet',
      message:
        'A paper under %{paperPercent}% fails the exam, whatever the total. A pass also needs %{overallPercent}% overall.',
    },
    meetsPaperMinimum: {
      title: 'Minimum met',
      message:
        'This paper meets the %{paperPercent}% minimum. A pass also needs %{overallPercent}% across all three papers.',
    },
  },
  meetsMinimum: '%{percent}% met',
  belowMinimum: 'Under %{percent}%',
  filterLabel: 'Show questions',
  filters: { all: 'All questions', missed: 'Missed only' },
  nothingMissed: 'You missed nothing in this exam.',
  outcomes: {
    correct: 'Question %{number} · Correct',
    wrong: 'Question %{number} · Wrong',
    blank: 'Question %{number} · Left blank',
  },
  backToExams: 'Back to mock exams',
};
