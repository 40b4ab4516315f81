import { useWindowDimensions } from 'react-native';
import { ContentLanguageButton } from '../../components/ContentLanguage';
import { SendToNoteButton } from '../../components/notes/SendToNoteButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconButton } from '../../components/ui/IconButton';
import { EMPTY_CARD_STATES, isCardSaved } from '../../domain/concepts/cardStates';
import { useCardStates } from '../../hooks/useCardStates';
import { useActions } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';

// Below this width, at the default font size, the header has no room for a labelled button.
const LABELLED_ACTION_MIN_WIDTH = 560;

function SaveCardButton({ conceptId }: { conceptId: string }) {
  const { data: states = EMPTY_CARD_STATES } = useCardStates();
  const { setCardSaved } = useActions('card');
  const isSaved = isCardSaved(states, conceptId);
  return (
    <IconButton
      icon="bookmark"
      isOutlined={!isSaved}
      variant={isSaved ? 'action' : 'surface'}
      label={t(isSaved ? 'cardStatus.unsave' : 'cardStatus.save')}
      onPress={() => setCardSaved(conceptId, !isSaved)}
    />
  );
}

interface ConceptHeaderProps {
  conceptId: string;
  title: string | undefined;
  subtitle: string | undefined;
  width: number;
  isRecall: boolean;
  onToggleRecall(): void;
}

export function ConceptHeader({
  conceptId,
  title,
  subtitle,
  width,
  isRecall,
  onToggleRecall,
}: ConceptHeaderProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <ScreenHeader title={title} subtitle={subtitle}>
      <IconButton
        icon={isRecall ? 'eye-slash' : 'eye'}
        variant={isRecall ? 'primary' : 'surface'}
        role="switch"
        aria-checked={isRecall}
        label={t('recall.mode')}
        onPress={onToggleRecall}
      />
      <SaveCardButton conceptId={conceptId} />
      <ContentLanguageButton />
      <SendToNoteButton
        references={[{ kind: 'concept', refId: conceptId }]}
        iconVariant={width < LABELLED_ACTION_MIN_WIDTH * fontScale ? 'primary' : undefined}
      />
    </ScreenHeader>
  );
}
