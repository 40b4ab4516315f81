export const settings = {
  languageHeading: 'Language',
  languages: { device: 'Device', ko: '한국어', en: 'English' },
  dataHeading: 'Your data',
  resetDescription: 'Delete all records and settings on this device',
  filesRemain:
    'Your earlier records are no longer in use, but some of their files could not be deleted.',
  errorLog: {
    title: 'Share the error log',
    description: 'Recent technical errors, to send with a problem report',
    empty: 'No errors have been recorded',
  },
  aboutHeading: 'About',
  appVersion: 'App version %{version}',
  contentVersion: 'Content version %{version}',
  contentCounts: '%{questions} · %{formattedCount} concepts',
  disclaimerTitle: 'An independent study aid',
  disclaimer:
    'Cuspid is not affiliated with or endorsed by the Korea Health Personnel Licensing Examination Institute, which sets the exam. Its questions are original practice questions, not past papers.',
  authorshipTitle: 'How the content was written',
  authorship:
    'The questions, concepts and figures were written and checked by AI models. They have not been reviewed by a licensed dental technician or by the exam body, and may contain mistakes. Check anything doubtful against your textbooks and the current law. Topics, terms and frequencies come from a model-labelled index of the exam body’s 2019–2025 papers; no question was copied.',
  storageTitle: 'What is stored, and where',
  storage:
    'Your study records and settings are stored only on this device and, on an iPhone or iPad, in the device backups that you turn on. Cuspid has no account, ads or tracking, and never connects to the internet. Removing the app deletes your records, so export a backup first. An exported file is not encrypted.',
};

export const licences = {
  title: 'Licences',
  description: 'Open-source software, fonts and statutes',
  selectLicence: 'Choose an item to read its licence',
  statutesHeading: 'Statutes',
  fontsHeading: 'Fonts and icons',
  packagesHeading: 'Open-source software',
  statutes: {
    name: 'Statutes of the Republic of Korea',
    licence: 'Government public work',
    text: 'The Medical Law subject is based on the Medical Service Technologists Act and the Medical Service Act, with their decrees and rules.\n\nThe texts come from github.com/legalize-kr/legalize-kr, a mirror of law.go.kr, as of 31 December 2026. Statute text is a public work of the Korean government and is free to use. The structure and metadata of the mirror are under the MIT licence.\n\nThe English wording in Cuspid is not an official translation.',
  },
};

export const reset = {
  action: 'Reset all data',
  title: 'Reset all data?',
  message:
    'This deletes every answer, wrong note, bookmark, exam result, handwritten note and setting on this device. It cannot be undone.',
  confirmationWord: 'RESET',
  inputLabel: 'Type %{word} to confirm',
  confirm: 'Delete everything',
  done: 'All data was deleted',
};
