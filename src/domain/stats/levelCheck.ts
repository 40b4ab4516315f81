import uniqBy from 'lodash/uniqBy';
import type { QuestionOutline } from '../contentModels';
import type { Readiness } from './readiness';
import type { StudyHistory, Syllabus } from './studyHistory';

/**
 * Returns the unseen five-choice questions that the readiness estimate still needs. They are on
 * different cards, and evenly spaced through each paper.
 */
export function selectLevelCheckQuestions(
  { subjects, questions }: Pick<Syllabus, 'subjects' | 'questions'>,
  history: StudyHistory,
  { papers }: Readiness,
): QuestionOutline[] {
  return papers.flatMap(({ paper, missingAnswerCount }) => {
    const subjectIds = subjects.filter((subject) => subject.paper === paper).map(({ id }) => id);
    const unseen = questions.filter(
      ({ id, type, subjectId }) =>
        type === 'mcq' && subjectIds.includes(subjectId) && !history.questions.has(id),
    );
    const candidates = uniqBy(unseen, (question) => question.conceptId);
    return candidates.filter(
      (_, index) => (index * missingAnswerCount) % candidates.length < missingAnswerCount,
    );
  });
}
