export const onboarding = {
  title: '치과기공사 국가시험,\n오늘부터 함께 준비해요',
  subtitle: '로그인도 인터넷도 필요 없어요',
  skip: '건너뛰기',
  start: '시작하기',
};

export const goal = {
  heading: '학습 계획',
  examDate: '시험일',
  chooseDate: '날짜 고르기',
  clearDate: '시험일 없이 공부하기',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  countdown: { zero: 'D-Day', other: 'D-%{formattedCount}' },
  passed: '지난 날짜',
  dailyGoal: '하루 목표',
  dailyGoalOption: '%{formattedCount}문제',
  appliesLater: '오늘 이미 시작한 공부는 바뀌지 않아요.',
};

export const plan = {
  countdown: { zero: '오늘이 시험일', other: '시험까지 %{formattedCount}일' },
  title: '오늘의 공부',
  summary: '%{formattedCount}문제 · 약 %{minuteCount}분',
  progress: '%{formattedCount}문제 중 %{answeredCount}문제 · 약 %{minuteCount}분 남음',
  doneTitle: '오늘 공부 끝!',
  doneMessage: '내일 새 계획으로 만나요.',
  start: '바로 공부하기',
  continue: '이어서 하기',
  nextStep: '다음: %{name}',
  nextCard: '다음 개념 보기',
  startQuestions: '확인 문제 풀기',
  stepDone: '완료',
  steps: {
    planReview: '복습 %{formattedCount}문제',
    planLearn: '새 개념 %{formattedCount}장 · %{formattedCount}문제',
    planFrequent: '빈출 개념 %{formattedCount}장 · %{formattedCount}문제',
    planMissed: '자주 틀린 %{formattedCount}문제',
    planCheck: '실력 점검 %{formattedCount}문제',
    planWeak: '약점 %{formattedCount}문제',
  },
  stepDetails: {
    planReview: '잊을 때가 된 문제',
    planFrequent: '시험 전에 한 번 더 볼 개념',
    planMissed: '시험장에서는 틀리지 않게',
    planCheck: '약한 단원과 예상 점수를 알아봐요',
  },
  topics: { zero: '%{subject} · %{topic}', other: '%{topic} 외 %{formattedCount}개 단원' },
  paceStatus: {
    finalWeek: '마무리 주간이에요',
    allRead: '모든 개념을 봤어요',
    undated: '1회독까지 %{formattedCount}일 남았어요',
    onTrack: '계획대로 가고 있어요',
    behind: '시간이 빠듯해요',
  },
  pace: {
    finalWeek: '마지막 일주일은 빈출 개념과 자주 틀린 문제에 집중해요.',
    allRead: '모든 개념을 봤어요. 이제 복습과 약점 보완에 집중해요.',
    undated: '이 속도면 %{formattedCount}일 만에 모든 개념을 한 번씩 봐요.',
    onTrack: '이 속도면 시험 %{formattedCount}일 전에 모든 개념을 한 번씩 봐요.',
    behind: '이 속도면 전체 개념의 %{percent}% 정도를 봐요. 자주 나오는 개념부터 공부해요.',
    behindWithGoal:
      '이 속도면 전체 개념의 %{percent}% 정도를 봐요. 하루 %{neededGoal}문제면 모두 볼 수 있어요.',
  },
  changeGoal: '하루 목표를 확인해 보세요',
  missingDate: { title: '시험일을 알려 주세요', detail: '남은 날에 맞춰 계획을 짜 드려요' },
  pastDate: { title: '시험일이 지났어요', detail: '다음 시험일을 골라 주세요' },
};
