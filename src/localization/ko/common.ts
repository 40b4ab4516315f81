export const app = { name: '커스피드', subtitle: '치과기공사 국가시험 대비' };

export const common = {
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  closeDialog: '창 닫기',
  delete: '삭제',
  retry: '다시 시도',
  save: '저장',
  undo: '되돌리기',
  zoomIn: '확대',
  zoomOut: '축소',
  loading: '불러오는 중',
  noValue: '–',
  today: '오늘',
  yesterday: '어제',
  tomorrow: '내일',
  goToPractice: '문제 풀러 가기',
  dayCount: '%{formattedCount}일',
  questionCount: '%{formattedCount}문제',
  showInLanguage: { ko: '한국어로 보기', en: '영어로 보기' },
};

export const formats = {
  dates: {
    day: 'd',
    month: 'M월',
    weekday: 'EEEE',
    dayAndMonth: 'M/d',
    medium: 'yyyy. M. d.',
    long: 'yyyy년 M월 d일',
    shortWeekday: 'EEE',
    monthAndDay: 'M월 d일',
    monthAndYear: 'yyyy년 M월',
    withWeekday: 'yyyy년 M월 d일 (EEE)',
  },
  time: 'a h:mm',
};

export const tabs = {
  label: '주요 메뉴',
  PracticeTab: '문제',
  ConceptsTab: '개념',
  WrongNotesTab: '오답노트',
  StatsTab: '통계',
  NotesTab: '필기',
  SettingsTab: '설정',
};

export const errors = {
  save: {
    storage: '저장하지 못했어요. 저장 공간을 비워 주세요.',
    unexpected: '예상하지 못한 오류로 저장하지 못했어요. 저장 공간 때문은 아니에요.',
  },
  discardChange: '저장하지 못한 변경 버리기',
  share: '공유 창이 열리지 않았어요. 다시 시도해 주세요.',
  loadTitle: '불러오지 못했어요',
  loadMessage: '기록은 이 기기에 그대로 있어요. 다시 시도해 주세요.',
  renderTitle: '오류가 생겼어요',
  renderMessage: '학습 기록은 안전해요. 처음 화면에서 이어서 공부하세요.',
  renderAction: '처음으로',
};

export const startup = {
  contentUpdated: '문제와 개념이 업데이트됐어요 (%{version})',
  content: {
    title: '학습 자료를 읽지 못했어요',
    message: '기록은 그대로 있어요. 다시 시도하거나 커스피드를 최신 버전으로 업데이트해 주세요.',
  },
  database: {
    title: '학습 기록을 열지 못했어요',
    message: '지워진 기록은 없어요. 기기의 저장 공간을 비운 뒤 다시 시도해 주세요.',
  },
  newerSchema: {
    title: '앱 업데이트가 필요해요',
    message: '더 새로운 버전에서 저장한 기록이에요. 커스피드를 업데이트하면 열 수 있어요.',
  },
};

export const search = {
  clear: '검색어 지우기',
  kindLabel: '검색 결과 골라 보기',
  kinds: { cards: '개념 %{formattedCount}', questions: '문제 %{formattedCount}' },
  practise: '찾은 문제 풀기',
};
