import type { QuestionOutline } from '../../domain/contentModels';
import { useEdition } from '../../hooks/useLanguage';
import { FigureView, FigureViewOverlay } from '../figure/FigureView';

interface QuestionImageProps {
  question: QuestionOutline;
  /** Adds the caption and the legend, which give the answer away. */
  isAnswerShown: boolean;
}

function useFigureProps({ question, isAnswerShown }: QuestionImageProps) {
  const { imageAsset, imageAlt } = useEdition().getQuestion(question);
  return imageAsset
    ? { figureId: imageAsset, alt: imageAlt, isAnswerHidden: !isAnswerShown }
    : null;
}

/** Renders nothing for a question without `imageAsset`. See `FigureView` for `onOpen`. */
export function QuestionImage({ onOpen, ...props }: QuestionImageProps & { onOpen?(): void }) {
  const figureProps = useFigureProps(props);
  return figureProps && <FigureView {...figureProps} onOpen={onOpen} />;
}

export function QuestionImageOverlay({
  onClose,
  ...props
}: QuestionImageProps & { onClose(): void }) {
  const figureProps = useFigureProps(props);
  return figureProps && <FigureViewOverlay {...figureProps} onClose={onClose} />;
}
