export const stats = {
  emptyTitle: 'No statistics yet',
  emptyMessage: 'Answer a few questions and your progress appears here.',
  attempts: 'Attempts',
  correct: 'Correct',
  accuracy: 'Accuracy',
  totals: {
    zero: 'No attempts',
    one: '%{correctCount} correct of 1 attempt',
    other: '%{correctCount} correct of %{formattedCount} attempts',
  },
  dailyAccuracy: 'Daily accuracy',
  dailyAccuracyLabel: 'Daily accuracy: %{values}',
  allSubjects: 'All subjects',
  chartSubject: 'Chart subject: %{name}',
  chooseSubject: 'Choose a subject',
  rangeLabel: 'Chart range',
  noPoints: 'No answers in the last %{dayCount} days. Try a longer range or another subject.',
  attemptsPerSubject: 'Attempts per subject',
  attemptsLabel: 'Attempts per subject: %{values}',
  topicGains: 'Topics that add the most marks',
  topicGain: '+%{marks} marks · %{status}',
  topicAccuracy: '%{accuracy} correct',
  topicUnanswered: 'not tried',
  readTopic: 'Read the cards on %{topic}',
  practiseTopic: 'Practise %{topic}',
};

export const readiness = {
  title: 'If the exam were today',
  estimate: 'Estimate',
  range: '%{lowMarks}–%{highMarks}',
  outOf: '/ %{maxMarks}',
  passMark: 'Pass mark %{passMarks}',
  paperScore: '%{range} of %{maxMarks}',
  atRisk: 'At risk',
  lines: 'The lines mark %{overallPercent}% overall and %{paperPercent}% per paper.',
  basis:
    "An estimate from this app's questions; the real exam may be harder or easier. Only first answers to five-choice questions count.",
  needsAnswers:
    'An estimate needs more five-choice questions that are new to you, answered without reading their card just before.',
  missingAnswers: { one: '1 more answer needed', other: '%{formattedCount} more answers needed' },
  startCheck: { one: 'Answer 1 question', other: 'Answer %{formattedCount} questions' },
};
