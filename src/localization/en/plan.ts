export const onboarding = {
  title: "Get ready for Korea's dental technician licensing exam",
  subtitle: 'No sign-in and no internet needed',
  skip: 'Skip',
  start: 'Get started',
};

export const goal = {
  heading: 'Study plan',
  examDate: 'Exam date',
  chooseDate: 'Choose a date',
  clearDate: 'Study without a date',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  countdown: { zero: 'Today', one: '1 day', other: '%{formattedCount} days' },
  passed: 'In the past',
  dailyGoal: 'Questions a day',
  dailyGoalOption: '%{formattedCount}',
  appliesLater: "A plan that you have started today doesn't change.",
};

export const plan = {
  countdown: { zero: 'Exam day', one: '1 day to go', other: '%{formattedCount} days to go' },
  title: "Today's plan",
  summary: {
    one: '1 question · about %{minuteCount} min',
    other: '%{formattedCount} questions · about %{minuteCount} min',
  },
  progress: '%{answeredCount} of %{formattedCount} · about %{minuteCount} min left',
  doneTitle: 'Done for today',
  doneMessage: 'Your next plan is ready tomorrow.',
  start: 'Study now',
  continue: 'Continue',
  nextStep: 'Next: %{name}',
  nextCard: 'Next card',
  startQuestions: 'Answer the questions',
  stepDone: 'done',
  steps: {
    planReview: { one: '1 review', other: '%{formattedCount} reviews' },
    planLearn: {
      one: '1 new card and its question',
      other: '%{formattedCount} new cards with questions',
    },
    planFrequent: { one: '1 often-examined card', other: '%{formattedCount} often-examined cards' },
    planMissed: {
      one: '1 often-missed question',
      other: '%{formattedCount} often-missed questions',
    },
    planCheck: { one: '1 level-check question', other: '%{formattedCount} level-check questions' },
    planWeak: { one: '1 weak-topic question', other: '%{formattedCount} weak-topic questions' },
  },
  stepDetails: {
    planReview: 'What you are about to forget',
    planFrequent: 'A last look, with one question each',
    planMissed: 'The ones that keep costing you marks',
    planCheck: 'Finds your weak topics and likely score',
  },
  topics: {
    zero: '%{subject} · %{topic}',
    one: '%{topic} and 1 more topic',
    other: '%{topic} and %{formattedCount} more topics',
  },
  paceStatus: {
    finalWeek: 'Final week',
    allRead: 'Every card read',
    undated: { one: '1 day of new cards left', other: '%{formattedCount} days of new cards left' },
    onTrack: 'On track',
    behind: 'Short of time',
  },
  pace: {
    finalWeek: 'The final week is for often-examined cards and often-missed questions.',
    allRead: 'You have read every card. The plan now reviews and works on weak topics.',
    undated: {
      one: 'At this pace you finish the cards in 1 day.',
      other: 'At this pace you finish the cards in %{formattedCount} days.',
    },
    onTrack: 'At this pace you finish the cards %{formattedCount} days before the exam.',
    behind: 'This pace covers %{percent}% of the cards, the most examined first.',
    behindWithGoal:
      'This pace covers %{percent}% of the cards. %{neededGoal} questions a day would cover them all.',
  },
  changeGoal: 'Check your daily goal',
  missingDate: { title: 'Set your exam date', detail: 'The plan then counts back from it' },
  pastDate: { title: 'Your exam date has passed', detail: 'Choose the date of your next exam' },
};
