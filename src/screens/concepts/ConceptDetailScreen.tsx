import { useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SendToNoteButton } from '../../components/notes/SendToNoteButton';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useContent } from '../../hooks/useRuntime';
import { useIsDetailPane } from '../../hooks/useScreenPlacement';
import { formatInteger, t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { ConceptBody } from './ConceptBody';
import { ConceptUnavailableScreen } from './ConceptUnavailableScreen';
import { SwipePage, type PageStep } from './SwipePage';

// Below this width, at the default font size, the header has no room for a labelled button.
const LABELLED_ACTION_MIN_WIDTH = 560;

export function ConceptDetailScreen({ route, navigation }: ScreenProps<'ConceptDetail'>) {
  const { conceptId, siblingIds } = route.params;
  const content = useContent();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, measureWidth] = useMeasuredWidth();
  const isDetailPane = useIsDetailPane();
  const [lastStep, setLastStep] = useState<PageStep>();
  const card = content.findCard(conceptId);
  if (!card) return <ConceptUnavailableScreen />;

  const width = measuredWidth || windowWidth;
  // -1 when a new search excludes the open card. Next then leads to the first result.
  const siblingIndex = siblingIds?.indexOf(conceptId) ?? -1;
  const hasPrevious = siblingIndex > 0;
  const hasNext = siblingIndex + 1 < (siblingIds?.length ?? 0);
  const caption =
    siblingIds && siblingIndex >= 0
      ? t('concepts.position', {
          topic: card.topic,
          number: formatInteger(siblingIndex + 1),
          total: formatInteger(siblingIds.length),
        })
      : card.topic;

  function showSibling(step: PageStep) {
    const sibling = content.findCard(siblingIds?.[siblingIndex + step] ?? '');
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
          {siblingIds && (
            <>
              <IconButton
                icon="chevron-left"
                label={t('concepts.previous')}
                disabled={!hasPrevious}
                onPress={() => showSibling(-1)}
              />
              <IconButton
                icon="chevron-right"
                label={t('concepts.next')}
                disabled={!hasNext}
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
