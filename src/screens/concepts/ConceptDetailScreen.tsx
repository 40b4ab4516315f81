import { useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SendToNoteButton } from '../../components/notes/SendToNoteButton';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import type { ConceptCard } from '../../domain/contentModels';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useContent } from '../../hooks/useRuntime';
import { useIsDetailPane } from '../../hooks/useScreenPlacement';
import { usePreviousRoute, useStackNavigation } from '../../hooks/useStackNavigation';
import { formatInteger, t } from '../../localization/translate';
import type { CardFilter, ScreenProps } from '../../navigation/routes';
import { ConceptBody } from './ConceptBody';
import { ConceptUnavailableScreen } from './ConceptUnavailableScreen';
import { SwipePage, type PageStep } from './SwipePage';
import { useListedCards } from './useListedCards';

// Below this width, at the default font size, the header has no room for a labelled button.
const LABELLED_ACTION_MIN_WIDTH = 560;

interface ConceptPageProps {
  conceptId: string;
  /** The cards for previous and next; without them the card stands alone. */
  siblings?: readonly ConceptCard[];
}

function ConceptPage({ conceptId, siblings }: ConceptPageProps) {
  const navigation = useStackNavigation();
  const content = useContent();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, measureWidth] = useMeasuredWidth();
  const isDetailPane = useIsDetailPane();
  const [lastStep, setLastStep] = useState<PageStep>();
  const card = content.findCard(conceptId);
  if (!card) return <ConceptUnavailableScreen />;

  const width = measuredWidth || windowWidth;
  // -1 when a new search excludes the open card. Next then leads to the first result.
  const siblingIndex = siblings?.findIndex(({ id }) => id === conceptId) ?? -1;
  const hasPrevious = siblingIndex > 0;
  const hasNext = siblingIndex + 1 < (siblings?.length ?? 0);
  const caption =
    siblings && siblingIndex >= 0
      ? t('concepts.position', {
          topic: card.topic,
          number: formatInteger(siblingIndex + 1),
          total: formatInteger(siblings.length),
        })
      : card.topic;

  function showSibling(step: PageStep) {
    const sibling = siblings?.[siblingIndex + step];
    if (!sibling) return;
    setLastStep(step);
    navigation.setParams({ conceptId: sibling.id });
    AccessibilityInfo.announceForAccessibility(sibling.title);
  }

  return (
    <Screen>
      <Column shouldFill onLayout={measureWidth}>
        {/* The list's header already names the subject beside a detail pane. */}
        <ScreenHeader title={isDetailPane ? undefined : content.getSubject(card.subjectId).name}>
          {siblings && (
            <>
              <IconButton
                icon="chevron-left"
                label={t('concepts.previous')}
                disabled={!hasPrevious}
                isRepeatable
                onPress={() => showSibling(-1)}
              />
              <IconButton
                icon="chevron-right"
                label={t('concepts.next')}
                disabled={!hasNext}
                isRepeatable
                onPress={() => showSibling(1)}
              />
            </>
          )}
          <SendToNoteButton
            reference={{ kind: 'concept', refId: card.id }}
            iconVariant={width < LABELLED_ACTION_MIN_WIDTH * fontScale ? 'primary' : undefined}
          />
        </ScreenHeader>
        <SwipePage
          key={card.id}
          width={width}
          enteringStep={lastStep}
          hasPrevious={hasPrevious}
          hasNext={hasNext}
          onSwipe={showSibling}
        >
          <ConceptBody card={card} caption={caption} screenWidth={width} />
        </SwipePage>
      </Column>
    </Screen>
  );
}

function ListedConceptPage({ conceptId, filter }: { conceptId: string; filter: CardFilter }) {
  return <ConceptPage conceptId={conceptId} siblings={useListedCards(filter)} />;
}

export function ConceptDetailScreen({ route }: ScreenProps<'ConceptDetail'>) {
  const { conceptId } = route.params;
  const list = usePreviousRoute();
  return list?.name === 'ConceptList' || list?.name === 'ConceptsHome' ? (
    <ListedConceptPage conceptId={conceptId} filter={list.params ?? {}} />
  ) : (
    <ConceptPage conceptId={conceptId} />
  );
}
