import { useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import type { CardOutline } from '../../domain/contentModels';
import { useEdition } from '../../hooks/useLanguage';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useActions } from '../../hooks/useRuntime';
import {
  useCloseScreen,
  usePreviousRoute,
  useStackNavigation,
} from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';
import { ConceptBody } from './ConceptBody';
import { ReadingFooter, RecallFooter, SequenceFooter } from './ConceptFooter';
import { ConceptHeader } from './ConceptHeader';
import { SwipePage, type PageStep } from './SwipePage';

export interface ConceptPageProps {
  card: CardOutline;
  /** The cards for previous and next. Empty when the card stands alone. */
  siblings: readonly CardOutline[];
  isRecall: boolean;
  /** Shows the position among `siblings` in the header. */
  hasCounter?: boolean;
  /** The session that opens after the last of `siblings`. */
  nextSessionId?: string;
}

export function ConceptPage({
  card,
  siblings,
  isRecall,
  hasCounter,
  nextSessionId,
}: ConceptPageProps) {
  const navigation = useStackNavigation();
  const closeScreen = useCloseScreen();
  const isInSubjectList = usePreviousRoute()?.name === 'ConceptList';
  const edition = useEdition();
  const { markCardRead, gradeRecall } = useActions('card');
  const { showNotice } = useActions('notice');
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, measureWidth] = useMeasuredWidth();
  const [lastStep, setLastStep] = useState<PageStep>();
  useEffect(() => markCardRead(card.id), [markCardRead, card.id]);

  const width = measuredWidth || windowWidth;
  // -1 when a new search excludes the open card. Next then leads to the first result.
  const siblingIndex = siblings.findIndex(({ id }) => id === card.id);
  const paging = { hasPrevious: siblingIndex > 0, hasNext: siblingIndex + 1 < siblings.length };

  function showSibling(step: PageStep) {
    const sibling = siblings[siblingIndex + step];
    if (!sibling) return;
    setLastStep(step);
    navigation.setParams({ conceptId: sibling.id });
    AccessibilityInfo.announceForAccessibility(edition.getCard(sibling).title);
  }

  function showNextStep() {
    if (paging.hasNext) return showSibling(1);
    if (nextSessionId) return navigation.replace('Question', { sessionId: nextSessionId });
    showNotice(t('recall.finished'));
    closeScreen();
  }

  function gradeAndAdvance(correct: boolean) {
    gradeRecall(card.id, correct);
    showNextStep();
  }

  function renderFooter() {
    if (isRecall) return <RecallFooter onGrade={gradeAndAdvance} />;
    if (!nextSessionId) return <ReadingFooter card={card} {...paging} onStep={showSibling} />;
    return (
      <SequenceFooter {...paging} onPrevious={() => showSibling(-1)} onAdvance={showNextStep} />
    );
  }

  return (
    <Screen>
      <Column shouldFill onLayout={measureWidth}>
        <ConceptHeader
          conceptId={card.id}
          title={hasCounter ? `${siblingIndex + 1}/${siblings.length}` : undefined}
          subtitle={isInSubjectList ? undefined : edition.getSubjectName(card.subjectId)}
          width={width}
          isRecall={isRecall}
          onToggleRecall={() => navigation.setParams({ isRecall: !isRecall })}
        />
        <SwipePage
          key={card.id}
          width={width}
          enteringStep={lastStep}
          {...paging}
          onSwipe={showSibling}
        >
          <ConceptBody card={edition.getCard(card)} isRecall={isRecall} screenWidth={width} />
        </SwipePage>
        {renderFooter()}
      </Column>
    </Screen>
  );
}
