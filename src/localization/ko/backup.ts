export const backup = {
  percent: '%{percent}%',
  steps: {
    writing: '기록을 모으는 중',
    verifying: '백업을 확인하는 중',
    checking: '파일을 확인하는 중',
    merging: '기록을 합치는 중',
    restoring: '기록을 복원하는 중',
  },
  export: {
    action: '백업 내보내기',
    description: '모든 기록과 설정을 파일 하나로 저장해요',
    never: '아직 백업한 적이 없어요',
    last: '마지막 백업: %{time}',
    failureTitle: '백업을 내보내지 못했어요',
    failures: {
      unsavedChanges:
        '최근 변경이 아직 저장되지 않아 백업에서 빠질 수 있어요. 저장 공간을 비운 뒤 다시 시도해 주세요.',
      storage: '저장하지 못했어요. 저장 공간을 비워 주세요.',
      unexpected: '예상하지 못한 오류가 생겼어요. 기록은 그대로예요.',
      share: '공유 창이 열리지 않았어요. 다시 시도해 주세요.',
    },
    unrestorableTitle: '복원할 수 없는 백업이에요',
    oversized:
      '파일이 %{limit}MB 한도를 넘어요. 태블릿에서 필기 노트를 일부 지우고 다시 내보내거나, 기록의 사본으로만 보관하세요.',
    invalid:
      '기록 중에 커스피드가 읽을 수 없는 값이 있어요(%{detail}). 기록의 사본으로 보관할 수는 있어요.',
    shareAnyway: '그래도 내보내기',
  },
  merge: {
    title: '이 백업을 합칠까요?',
    explanation: '두 기기의 풀이 기록과 필기가 모두 남아요. 이 기기의 설정은 그대로예요.',
    categories: {
      attempts: '풀이 기록',
      recalls: '암기 기록',
      exams: '모의고사',
      wrongItems: '오답',
      bookmarks: '북마크',
      cardStatuses: '읽은 개념',
      savedCards: '저장한 개념',
      memos: '메모',
      errorMarks: '이상하다고 표시한 내용',
      notes: '필기 노트',
    },
    added: '%{formattedCount}개 추가',
    changed: '%{formattedCount}개 변경',
    removed: '%{formattedCount}개 삭제',
    nothingNew: '백업에 있는 기록이 이 기기에 이미 모두 있어요.',
    conflicts: '두 기기에서 모두 고친 노트 %{formattedCount}권은 양쪽 내용을 따로 보관해요.',
    copySuffix: '(%{date} %{time} 사본)',
    confirm: '이 기기와 합치기',
    replaceInstead: '합치지 않고 바꾸기',
    done: '백업을 합쳤어요',
  },
  restore: {
    action: '백업 합치기 또는 복원',
    description: '다른 기기의 기록을 합치거나 백업으로 바꿔요(최대 %{limit}MB)',
    confirmTitle: '이 백업을 복원할까요?',
    createdOn: '%{date}에 내보낸 백업',
    counts: {
      attempts: '풀이 기록',
      wrongItems: '오답',
      bookmarks: '북마크',
      exams: '모의고사',
      notes: '필기 노트',
    },
    hiddenNotes: '백업에 든 필기 노트도 보관되고, 태블릿에서 볼 수 있어요.',
    warning: '이 기기의 기록과 설정이 모두 백업 내용으로 바뀌어요. 되돌릴 수 없어요.',
    confirm: '백업으로 바꾸기',
    done: '백업을 복원했어요',
    chooseAnother: '다른 파일 고르기',
    unchanged: '이 기기의 데이터는 그대로예요.',
    failures: {
      oversized: {
        title: '파일이 너무 커요',
        message: '%{limit}MB까지의 백업만 복원할 수 있어요.',
      },
      truncated: {
        title: '파일이 완전하지 않아요',
        message: '파일의 뒷부분이 잘렸어요. 다시 내려받거나 다시 보내 주세요.',
      },
      unknownFormat: {
        title: '커스피드 백업이 아니에요',
        message:
          '‘백업 내보내기’로 만든 파일을 골라 주세요. 파일 이름이 cuspid-backup으로 시작해요.',
      },
      newer: {
        title: '앱 업데이트가 필요해요',
        message: '더 새로운 버전에서 만든 백업이에요. 커스피드를 업데이트하면 복원할 수 있어요.',
      },
      damaged: {
        title: '손상된 백업이에요',
        message: '일부 내용이 올바르지 않아요. 다시 내보내거나 이전 백업을 골라 주세요.',
      },
      storage: {
        title: '저장 공간이 부족해요',
        message: '백업 파일 크기의 네 배쯤 공간을 비운 뒤 다시 시도해 주세요.',
      },
      unreadable: {
        title: '파일을 읽지 못했어요',
        message: '파일을 다 내려받았는지, 기기에 저장 공간이 남아 있는지 확인해 주세요.',
      },
    },
  },
};
