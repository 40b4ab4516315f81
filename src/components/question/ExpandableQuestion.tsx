import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { SUBJECT_STYLES } from '../../constants/subjectStyles';
import type { QuestionOutline } from '../../domain/contentModels';
import { useEdition } from '../../hooks/useLanguage';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { ContentLanguageProvider } from '../ContentLanguage';
import { SendToNoteButton } from '../notes/SendToNoteButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { HighlightedText } from '../ui/HighlightedText';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { SpringPressable } from '../ui/SpringPressable';
import { Column, Row } from '../ui/Stack';
import { BookmarkButton } from './BookmarkButton';
import { ChoiceList } from './ChoiceList';
import { Explanation } from './Explanation';
import { QuestionImage } from './QuestionImage';

interface ExpandableQuestionProps {
  /** Undefined when a content update has removed the question. */
  question: QuestionOutline | undefined;
  chosen?: number | null;
  /** Shown below the stem. */
  caption?: string;
  /** The search query whose matches are marked in the stem and the caption. */
  query?: string;
  /** Replaces the subject's icon at the left edge. */
  leadingAccessory?: ReactNode;
  /** Shown at the right edge, before the bookmark of an available question. */
  accessory?: ReactNode;
  /** Buttons below the explanation. */
  children?: ReactNode;
}

function QuestionRow({
  question: outline,
  chosen = null,
  caption,
  query = '',
  leadingAccessory,
  accessory,
  children,
}: ExpandableQuestionProps) {
  const edition = useEdition();
  const question = outline && edition.getQuestion(outline);
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!question) {
    return (
      <Card style={styles.card}>
        <Row gap="md">
          <IconCircle icon="ban" color={colors.surfaceMuted} onColor={colors.textSecondary} />
          <Column shouldFill>
            <AppText variant="smallBold">{t('question.unavailable')}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('question.unavailableHint')}
            </AppText>
          </Column>
          {accessory}
        </Row>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <Row>
        {leadingAccessory}
        <SpringPressable
          label={caption ? `${question.stem} ${caption}` : question.stem}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          {!leadingAccessory && <IconCircle {...SUBJECT_STYLES[question.subjectId]} />}
          <Column shouldFill>
            <HighlightedText
              variant={isExpanded ? 'smallBold' : 'small'}
              numberOfLines={isExpanded ? undefined : 2}
              text={question.stem}
              query={query}
            />
            {caption && (
              <HighlightedText
                variant="caption"
                color="textSecondary"
                text={caption}
                query={query}
              />
            )}
          </Column>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color={colors.textSecondary}
            size={13}
          />
        </SpringPressable>
        {accessory}
        <BookmarkButton questionId={question.id} variant="muted" isUndoable />
      </Row>
      {isExpanded && (
        <Column gap="md" style={styles.details}>
          <QuestionImage question={question} isAnswerShown />
          <ChoiceList question={question} chosen={chosen} isCompact />
          <Explanation question={question} chosen={chosen} />
          <SendToNoteButton references={[{ kind: 'question', refId: question.id }]} />
          {children}
        </Column>
      )}
    </Card>
  );
}

/** A list row that opens to the full question, its answer and its explanation. */
export function ExpandableQuestion(props: ExpandableQuestionProps) {
  return (
    <ContentLanguageProvider>
      <QuestionRow {...props} />
    </ContentLanguageProvider>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET,
  },
  details: { padding: SPACING.xs },
});
