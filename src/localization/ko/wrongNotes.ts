export const wrongNotes = {
  remaining: { zero: '모두 해결했어요', other: '미해결 %{formattedCount}문제' },
  filterLabel: '폴더 골라 보기',
  filters: { all: '전체', unresolved: '미해결', resolved: '해결' },
  emptyTitle: '아직 틀린 문제가 없어요',
  emptyMessage: '문제를 풀다가 틀리면 날짜별로 여기에 모아 드려요.',
  noMatch: {
    unresolved: {
      title: '남은 오답이 없어요',
      message: '모든 폴더를 해결했어요. 문제를 더 풀면서 새로운 약점을 찾아보세요.',
    },
    resolved: {
      title: '해결한 폴더가 아직 없어요',
      message: '폴더 안의 문제를 모두 해결하면 여기에 나와요.',
    },
  },
  selectFolder: '폴더를 고르면 틀린 문제가 보여요',
  unresolvedCount: '미해결 %{formattedCount}',
  allResolved: '모두 해결',
  toggleLabel: '해결 표시: %{stem}',
  wrongCount: '%{formattedCount}번 틀림',
  resolveFolder: '오답 다시 풀기',
  deleteFolder: '폴더 삭제',
  deleteFolderTitle: '이 폴더를 삭제할까요?',
  deleteFolderMessage: '%{date}에 틀린 %{questions} 모두 오답노트에서 지워져요. 통계는 그대로예요.',
  deleteItem: '폴더에서 삭제',
  deleteItemTitle: '이 문제를 삭제할까요?',
  deleteItemMessage: '이 폴더에서만 지워져요. 통계는 그대로예요.',
};
