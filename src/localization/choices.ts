import type { Question, QuestionOutline } from '../domain/contentModels';
import { t } from './translate';

/** Returns the choice's number, or O or X. */
export function formatChoiceMarker({ type }: QuestionOutline, choiceIndex: number): string {
  if (type === 'mcq') return String(choiceIndex + 1);
  return t(choiceIndex === 0 ? 'question.trueMarker' : 'question.falseMarker');
}

export function listChoiceTexts({ type, choices }: Question): readonly string[] {
  return type === 'mcq' ? choices : [t('question.true'), t('question.false')];
}

/** Names the correct choice in a sentence, where a lone O would read as zero. */
export function formatAnswer(question: QuestionOutline): string {
  const marker = formatChoiceMarker(question, question.answer);
  if (question.type === 'mcq') return t('question.choiceAnswer', { marker });
  const text = t(question.answer === 0 ? 'question.true' : 'question.false');
  return t('question.trueFalseAnswer', { text, marker });
}
