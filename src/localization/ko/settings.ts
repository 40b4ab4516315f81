export const settings = {
  languageHeading: '언어',
  languages: { device: '기기 설정', ko: '한국어', en: 'English' },
  dataHeading: '내 데이터',
  resetDescription: '이 기기의 기록과 설정을 모두 지워요',
  filesRemain: '이전 기록은 더 이상 쓰지 않지만, 일부 파일을 지우지 못했어요.',
  errorLog: {
    title: '오류 기록 공유',
    description: '문의할 때 최근 오류 내역을 함께 보내요',
    empty: '기록된 오류가 없어요',
  },
  aboutHeading: '앱 정보',
  appVersion: '앱 버전 %{version}',
  contentVersion: '학습 자료 버전 %{version}',
  contentCounts: '%{questions} · 개념 %{formattedCount}장',
  disclaimerTitle: '비공식 학습 앱이에요',
  disclaimer:
    '커스피드는 시험을 주관하는 한국보건의료인국가시험원(국시원)과 관계가 없고, 국시원의 승인을 받은 앱도 아니에요. 모든 문제는 기출문제가 아니라 새로 만든 예상 문제예요.',
  authorshipTitle: '학습 자료를 만든 방법',
  authorship:
    '문제와 개념, 그림은 AI 모델이 만들고 AI 모델이 검토했어요. 치과기공사나 국시원의 감수를 받지 않아 틀린 내용이 있을 수 있으니, 의심스러우면 교재와 현행 법령을 확인하세요. 출제 주제와 용어, 빈출 표시는 국시원의 2019~2025년 시험을 AI 모델이 분류한 색인을 바탕으로 했고, 기출문제를 옮겨 싣지는 않았어요.',
  storageTitle: '무엇을 어디에 저장하나요?',
  storage:
    '학습 기록과 설정은 이 기기에만 저장돼요. iPhone과 iPad에서는 기기 백업을 켜 두면 그 백업에도 들어가요. 커스피드에는 계정, 광고, 추적이 없고 인터넷에 연결하지도 않아요. 앱을 지우면 기록도 사라지니 먼저 백업을 내보내세요. 백업 파일은 암호화되지 않아요.',
};

export const licences = {
  title: '라이선스',
  description: '오픈 소스 소프트웨어, 글꼴, 법령',
  selectLicence: '항목을 고르면 라이선스가 보여요',
  statutesHeading: '법령',
  fontsHeading: '글꼴과 아이콘',
  packagesHeading: '오픈 소스 소프트웨어',
  statutes: {
    name: '대한민국 법령',
    licence: '공공저작물',
    text: '의료관계법규 과목은 「의료기사 등에 관한 법률」과 「의료법」, 그리고 각 시행령과 시행규칙을 바탕으로 만들었어요.\n\n법령 원문은 국가법령정보센터(law.go.kr)의 사본인 github.com/legalize-kr/legalize-kr의 2026년 12월 31일 자료예요. 법령은 누구나 자유롭게 이용할 수 있는 공공저작물이고, 이 사본의 구조와 메타데이터는 MIT 라이선스를 따라요.\n\n커스피드의 영어 표현은 공식 번역이 아니에요.',
  },
};

export const reset = {
  action: '모든 데이터 초기화',
  title: '모든 데이터를 초기화할까요?',
  message:
    '이 기기의 풀이 기록, 오답노트, 북마크, 모의고사 성적, 필기, 설정이 모두 지워져요. 되돌릴 수 없어요.',
  confirmationWord: '초기화',
  inputLabel: '확인 문구 입력: %{word}',
  confirm: '모두 지우기',
  done: '모든 데이터를 지웠어요',
};
