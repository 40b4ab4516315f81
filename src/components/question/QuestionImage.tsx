import type { Question } from '../../domain/contentModels';
import { FigureView } from '../figure/FigureView';

interface QuestionImageProps {
  question: Question;
  /** Adds the caption and the legend, which give the answer away. */
  isAnswerShown: boolean;
}

/** Renders nothing for a question without `imageAsset`. */
export function QuestionImage({
  question: { imageAsset, imageAlt },
  isAnswerShown,
}: QuestionImageProps) {
  if (!imageAsset) return null;
  return <FigureView figureId={imageAsset} alt={imageAlt} isAnswerHidden={!isAnswerShown} />;
}
