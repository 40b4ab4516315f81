export const figure = {
  open: '그림 크게 보기: %{description}',
  viewer: '그림',
  close: '그림 닫기',
  unavailable: '그림을 표시할 수 없어요',
};

export const recall = {
  reveal: '%{cue}: 가려져 있어요. 정답 보기',
  mode: '가리고 외우기',
  blank: '(빈칸)',
  revealHint: '다음 빈칸을 보여 줘요',
  revealAll: '모두 보기',
  again: '다시 볼래요',
  gotIt: '기억났어요',
  finished: '복습을 마쳤어요. 잊을 때쯤 다시 보여 드릴게요.',
};

export const cardStatus = {
  heading: '내 기록',
  label: '이 개념의 학습 상태',
  unread: '안 읽음',
  read: '읽음',
  known: '외움',
  save: '이 개념 저장',
  unsave: '저장 취소',
};

export const topics = {
  filter: '개념 필터',
  categories: {
    all: '전체',
    oftenExamined: '빈출',
    unread: '안 읽음',
    withFigure: '그림',
    withTable: '표',
    saved: '저장',
    needsCheck: '확인 필요',
  },
  progress: {
    none: '%{count}장',
    some: '%{count}장 중 %{readCount}장 읽음',
    all: '%{count}장 모두 읽음',
  },
  startReading: '읽기 시작',
  continueReading: '이어 읽기',
  recall: '가리고 복습',
  quiz: '단원 %{count}문제',
  empty: {
    unread: {
      title: '모두 읽었어요',
      message: '전체에서 가리고 복습하거나 단원 문제를 풀어 보세요.',
    },
    saved: { title: '저장한 개념이 없어요', message: '개념에서 북마크를 누르면 여기에 모여요.' },
    default: { title: '해당하는 개념이 없어요', message: '다른 필터를 골라 보세요.' },
  },
};

export const atlas = {
  title: '치아 도감',
  summary: '다섯 방향에서 본 영구치 14종',
  arches: { maxillary: '상악', mandibular: '하악' },
  view: '보는 방향',
  views: {
    facial: '순·협면',
    lingual: '설면',
    mesial: '근심면',
    distal: '원심면',
    occlusal: '교합면',
  },
  features: '감별 포인트',
  dimensionsHeading: '평균 치수 (mm)',
  dimensions: {
    crownLength: '치관 길이',
    rootLength: '치근 길이',
    mesiodistalWidth: '치관 근원심경',
    faciolingualWidth: '치관 순(협)설경',
    cervicalMesiodistalWidth: '치경부 근원심경',
    cervicalFaciolingualWidth: '치경부 순(협)설경',
  },
  compare: '다른 치아와 비교하기',
  comparison: '치아 비교',
  stopComparing: '비교 끝내기',
  chooseTooth: '치아 고르기',
};

export const annotation = {
  memo: '메모',
  displacedMemo: '합치면서 보관한 이전 메모: %{text}',
  discardDisplaced: '이전 메모 삭제',
  addMemo: '메모 쓰기',
  editMemo: '메모 고치기',
  memoField: '메모 내용',
  memoStatus: '%{length}/%{maxLength}자 · 쓰는 대로 저장돼요',
  memoTooLong: '메모는 %{maxLength}자까지라 방금 입력은 넣지 못했어요.',
  done: '완료',
  mark: '내용이 이상해요',
  marked: '표시했어요. 설정에서 모아 공유할 수 있어요.',
  reload: '메모를 불러오지 못했어요. 다시 시도',
};

export const errorMarks = {
  title: '이상하다고 표시한 내용',
  description: '모아 보고 텍스트로 공유해요',
  shareHint: '여기 보이는 메모도 함께 공유돼요',
  share: '텍스트로 공유하기',
  shareHeading: '이상하다고 표시한 내용 (Cuspid %{appVersion}, 학습 자료 %{contentVersion})',
  remove: '표시 지우기: %{title}',
  removed: '표시를 지웠어요',
  unavailable: '더 이상 제공하지 않는 내용이에요',
  emptyTitle: '표시한 내용이 없어요',
  emptyMessage: '개념이나 해설 아래의 ‘내용이 이상해요’를 누르면 여기에 모여요.',
};
