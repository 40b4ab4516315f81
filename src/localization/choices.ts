import type { Question } from '../domain/contentModels';
import { t } from './translate';

/** Returns the choice's number, or O or X. */
export function formatChoiceMarker({ type }: Question, choiceIndex: number): string {
  if (type === 'mcq') return String(choiceIndex + 1);
  return t(choiceIndex === 0 ? 'question.trueMarker' : 'question.falseMarker');
}

export function listChoiceTexts({ type, choices }: Question): readonly string[] {
  return type === 'mcq' ? choices : [t('question.true'), t('question.false')];
}
