import { StyleSheet } from 'react-native';
import { KeyTermText } from '../../components/KeyTermText';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Stack';
import { GUTTER, SPACING } from '../../constants/layout';
import { SUBJECT_STYLES } from '../../constants/subjectStyles';
import type { ConceptCard } from '../../domain/contentModels';
import { useLanguage, useOtherEdition } from '../../hooks/useLanguage';
import { useContent } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStartSession } from '../../hooks/useStartSession';
import { t } from '../../localization/translate';
import { ConceptSection } from './ConceptSection';
import { OftenExaminedBadge } from './OftenExaminedBadge';
import { TableCard } from './TableCard';

// The longest word of a title must fit on one line of a small phone.
const TITLE_MAX_FONT_SCALE = 1.4;

function TitleCard({ card, caption }: { card: ConceptCard; caption: string }) {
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

function PracticeButton({ card }: { card: ConceptCard }) {
  const startSession = useStartSession();
  const questions = useContent().listCardQuestions(card.id);
  if (questions.length === 0) return null;
  return (
    <Button
      icon="pencil"
      label={t('concepts.practise', { count: questions.length })}
      onPress={() => startSession({ mode: 'concept', subjectId: card.subjectId, questions })}
    />
  );
}

interface ConceptBodyProps {
  card: ConceptCard;
  /** The line above the title. */
  caption: string;
  screenWidth: number;
}

export function ConceptBody({ card, caption, screenWidth }: ConceptBodyProps) {
  const navigation = useStackNavigation();
  const language = useLanguage();
  return (
    <>
      <TitleCard card={card} caption={caption} />
      {card.needsCheck && <RevisionBanner card={card} />}
      <ConceptSection icon="bullseye" title={t('concepts.sections.definition')}>
        <KeyTermText text={card.definition} />
      </ConceptSection>
      <ConceptSection icon="list-check" title={t('concepts.sections.characteristics')}>
        {card.characteristics.map((characteristic, index) => (
          <Row key={index} style={styles.listItem}>
            <AppText aria-hidden color="accent" style={styles.bullet}>
              •
            </AppText>
            <KeyTermText text={characteristic} />
          </Row>
        ))}
      </ConceptSection>
      <ConceptSection icon="screwdriver-wrench" title={t('concepts.sections.example')}>
        <AppText>{card.example}</AppText>
      </ConceptSection>
      <ConceptSection tone="notice" icon="lightbulb" title={t('concepts.sections.simplyPut')}>
        <AppText>{card.simplyPut}</AppText>
      </ConceptSection>
      {card.tables.map((table, tableIndex) => (
        <TableCard
          key={tableIndex}
          table={table}
          width={screenWidth - 2 * GUTTER}
          onOpen={() =>
            navigation.navigate('TableViewer', { conceptId: card.id, tableIndex, language })
          }
        />
      ))}
      {card.legalBasis && !card.needsCheck && (
        <ConceptSection icon="scale-balanced" title={t('concepts.sections.legalBasis')}>
          <AppText>{card.legalBasis}</AppText>
        </ConceptSection>
      )}
      <PracticeButton card={card} />
    </>
  );
}

const styles = StyleSheet.create({
  titleCard: { gap: SPACING.xs },
  title: { fontSize: 26, lineHeight: 32 },
  listItem: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0 },
});
