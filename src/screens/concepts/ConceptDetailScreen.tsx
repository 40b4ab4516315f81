import { useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { ContentLanguageButton, ContentLanguageProvider } from '../../components/ContentLanguage';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SendToNoteButton } from '../../components/notes/SendToNoteButton';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { getCardTopic, type CardOutline } from '../../domain/contentModels';
import { useEdition } from '../../hooks/useLanguage';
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
  siblings?: readonly CardOutline[];
}

function ConceptPage({ conceptId, siblings }: ConceptPageProps) {
  const navigation = useStackNavigation();
  const content = useContent();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, measureWidth] = useMeasuredWidth();
  const isDetailPane = useIsDetailPane();
  const [lastStep, setLastStep] = useState<PageStep>();
  const edition = useEdition();
  const outline = content.findCard(conceptId);
  if (!outline) return <ConceptUnavailableScreen />;

  const card = edition.getCard(outline);
  const topic = edition.getTopicName(getCardTopic(card));
  const width = measuredWidth || windowWidth;
  // -1 when a new search excludes the open card. Next then leads to the first result.
  const siblingIndex = siblings?.findIndex(({ id }) => id === conceptId) ?? -1;
  const hasPrevious = siblingIndex > 0;
  const hasNext = siblingIndex + 1 < (siblings?.length ?? 0);
  const caption =
    siblings && siblingIndex >= 0
      ? t('concepts.position', {
          topic,
          number: formatInteger(siblingIndex + 1),
          total: formatInteger(siblings.length),
        })
      : topic;

  function showSibling(step: PageStep) {
    const sibling = siblings?.[siblingIndex + step];
    if (!sibling) return;
    setLastStep(step);
    navigation.setParams({ conceptId: sibling.id });
    AccessibilityInfo.announceForAccessibility(edition.getCard(sibling).title);
  }

  return (
    <Screen>
      <Column shouldFill onLayout={measureWidth}>
        {/* The list's header already names the subject beside a detail pane. */}
        <ScreenHeader title={isDetailPane ? undefined : edition.getSubjectName(card.subjectId)}>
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
          <ContentLanguageButton />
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
  return (
    <ContentLanguageProvider>
      {list?.name === 'ConceptList' || list?.name === 'ConceptsHome' ? (
        <ListedConceptPage conceptId={conceptId} filter={list.params ?? {}} />
      ) : (
        <ConceptPage conceptId={conceptId} />
      )}
    </ContentLanguageProvider>
  );
}
