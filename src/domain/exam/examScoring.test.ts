import subjects from '../../../assets/content/subjects.json';
import { buildQuestions } from '../../../test/testContent';
import { gradeExam, scoreSubjects } from './examScoring';

function gradeFullExam(foundations, law, technology) {
  const subjectScores = [
    { subjectId: 'dental-materials', questionCount: 75, correctCount: foundations },
    { subjectId: 'medical-law', questionCount: 20, correctCount: law },
    { subjectId: 'crown-bridge', questionCount: 110, correctCount: technology },
  ];
  return gradeExam({ scope: 'full', subjectScores }, subjects);
}

test.each([
  ['exactly 60% overall', [45, 12, 66], 'passed'],
  ['one answer under 60% overall', [45, 12, 65], 'belowOverall'],
  ['exactly 40% in foundations', [30, 20, 110], 'passed'],
  ['one answer under 40% in foundations', [29, 20, 110], 'belowPaperMinimum'],
  ['exactly 40% in law', [75, 8, 110], 'passed'],
  ['one answer under 40% in law', [75, 7, 110], 'belowPaperMinimum'],
  ['exactly 40% in technology', [75, 20, 44], 'passed'],
  ['one answer under 40% in technology', [75, 20, 43], 'belowPaperMinimum'],
])('%s (%j) has the verdict %s', (_description, correctCounts, verdict) => {
  expect(gradeFullExam(...correctCounts).verdict).toBe(verdict);
});

test.each([
  [20, 'meetsPaperMinimum'],
  [8, 'meetsPaperMinimum'],
  [7, 'belowPaperMinimum'],
])('%i of 20 in the law paper alone has the verdict %s', (correctCount, verdict) => {
  const subjectScores = [{ subjectId: 'medical-law', questionCount: 20, correctCount }];
  expect(gradeExam({ scope: 'law', subjectScores }, subjects).verdict).toBe(verdict);
});

test('the minimum applies to a paper, not to each of its subjects', () => {
  const subjectScores = [
    { subjectId: 'oral-anatomy', questionCount: 12, correctCount: 0 },
    { subjectId: 'dental-materials', questionCount: 35, correctCount: 35 },
  ];
  expect(gradeExam({ scope: 'foundations', subjectScores }, subjects).verdict).toBe(
    'meetsPaperMinimum',
  );
});

test('a blank question scores zero', () => {
  const drafts = { 'q-dm-0001': { chosen: 1 }, 'q-dm-0002': { chosen: null } };
  expect(scoreSubjects(buildQuestions(3), drafts)).toEqual([
    { subjectId: 'dental-materials', questionCount: 3, correctCount: 1 },
  ]);
});
