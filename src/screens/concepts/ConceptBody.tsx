import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FigureView } from '../../components/figure/FigureView';
import { KeyTermText } from '../../components/KeyTermText';
import { RecallContext, useIsRecalling } from '../../components/recall/RecallContext';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Stack';
import { GUTTER, SPACING } from '../../constants/layout';
import { SUBJECT_STYLES } from '../../constants/subjectStyles';
import { getCardTopic, type ConceptCard } from '../../domain/contentModels';
import { useEdition, useLanguage, useOtherEdition } from '../../hooks/useLanguage';
import { useContent } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';
import { BulletItem } from './BulletItem';
import { CardRecordSection } from './CardRecordSection';
import { ConceptSection } from './ConceptSection';
import { OftenExaminedBadge } from './OftenExaminedBadge';
import { RecallTable } from './RecallTable';
import { TableCard } from './TableCard';

// The longest word of a title must fit on one line of a small phone.
const TITLE_MAX_FONT_SCALE = 1.4;

function TitleCard({ card }: { card: ConceptCard }) {
  const topicCards = useContent().listTopicCards(card.topicId);
  const caption = t('concepts.position', {
    topic: useEdition().getTopicName(getCardTopic(card)),
    number: topicCards.findIndex(({ id }) => id === card.id) + 1,
    total: topicCards.length,
  });
  const { color, onColor } = SUBJECT_STYLES[card.subjectId];
  const otherEdition = useOtherEdition();
  return (
    <Card style={[styles.titleCard, { backgroundColor: color }]}>
      <Row shouldSpread>
        <AppText variant="captionBold" style={{ color: onColor }}>
          {caption}
        </AppText>
        <OftenExaminedBadge card={card} />
      </Row>
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        style={[styles.title, { color: onColor }]}
      >
        {card.title}
      </AppText>
      <AppText
        variant="body"
        accessibilityLanguage={otherEdition.language}
        style={{ color: onColor }}
      >
        {otherEdition.getCard(card).title}
      </AppText>
    </Card>
  );
}

function RevisionBanner({ card }: { card: ConceptCard }) {
  return (
    <ConceptSection tone="notice" icon="triangle-exclamation" title={t('concepts.needsCheck')}>
      <AppText variant="smallBold" color="onNoticeContainer">
        {t('concepts.needsCheckMessage')}
      </AppText>
      <AppText variant="small" color="onNoticeContainer">
        {card.checkNote}
      </AppText>
      {card.legalBasis && (
        <AppText variant="small" color="onNoticeContainer">
          {t('concepts.legalBasis', { legalBasis: card.legalBasis })}
        </AppText>
      )}
    </ConceptSection>
  );
}

interface ConceptTailProps {
  card: ConceptCard;
  screenWidth: number;
  onRevealAll(): void;
}

/** Everything after the four stages. */
function ConceptTail({ card, screenWidth, onRevealAll }: ConceptTailProps) {
  const navigation = useStackNavigation();
  const language = useLanguage();
  const isRecalling = useIsRecalling();
  return (
    <>
      {card.tables.map((table, tableIndex) =>
        isRecalling ? (
          <RecallTable key={tableIndex} table={table} />
        ) : (
          <TableCard
            key={tableIndex}
            table={table}
            width={screenWidth - 2 * GUTTER}
            onOpen={() =>
              navigation.navigate('TableViewer', { conceptId: card.id, tableIndex, language })
            }
          />
        ),
      )}
      {card.legalBasis && !card.needsCheck && (
        <ConceptSection icon="scale-balanced" title={t('concepts.sections.legalBasis')}>
          <AppText>{card.legalBasis}</AppText>
        </ConceptSection>
      )}
      {isRecalling ? (
        <Button
          variant="secondary"
          icon="eye"
          label={t('recall.revealAll')}
          onPress={onRevealAll}
        />
      ) : (
        <CardRecordSection conceptId={card.id} />
      )}
    </>
  );
}

interface ConceptBodyProps {
  card: ConceptCard;
  isRecall: boolean;
  screenWidth: number;
}

export function ConceptBody({ card, isRecall, screenWidth }: ConceptBodyProps) {
  const [isAllRevealed, setIsAllRevealed] = useState(false);
  if (isAllRevealed && !isRecall) setIsAllRevealed(false);
  const isRecalling = isRecall && !isAllRevealed;
  // The tail starts below the first screenful, so opening the card does not wait for it.
  const isTailShown = useDeferredValue(true, false);
  return (
    <RecallContext value={isRecalling}>
      <TitleCard card={card} />
      {card.needsCheck && <RevisionBanner card={card} />}
      {card.figureIds.map((figureId) => (
        <Card key={figureId} style={styles.figureCard}>
          <FigureView figureId={figureId} />
        </Card>
      ))}
      <ConceptSection icon="bullseye" title={t('concepts.sections.definition')}>
        <KeyTermText text={card.definition} />
      </ConceptSection>
      <ConceptSection icon="list-check" title={t('concepts.sections.characteristics')}>
        {card.characteristics.map((characteristic, index) => (
          <BulletItem key={index}>
            <KeyTermText text={characteristic} />
          </BulletItem>
        ))}
      </ConceptSection>
      <ConceptSection icon="screwdriver-wrench" title={t('concepts.sections.example')}>
        <AppText>{card.example}</AppText>
      </ConceptSection>
      <ConceptSection tone="notice" icon="lightbulb" title={t('concepts.sections.simplyPut')}>
        <AppText>{card.simplyPut}</AppText>
      </ConceptSection>
      {isTailShown && (
        <ConceptTail
          card={card}
          screenWidth={screenWidth}
          onRevealAll={() => setIsAllRevealed(true)}
        />
      )}
    </RecallContext>
  );
}

const styles = StyleSheet.create({
  titleCard: { gap: SPACING.xs },
  title: { fontSize: 26, lineHeight: 32 },
  figureCard: { padding: SPACING.md },
});
