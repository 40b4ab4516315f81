import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ContentLanguageProvider } from '../../components/ContentLanguage';
import { ChoiceList, type StrikeControls } from '../../components/question/ChoiceList';
import { Explanation } from '../../components/question/Explanation';
import { QuestionImageOverlay } from '../../components/question/QuestionImage';
import { StemCard } from '../../components/question/StemCard';
import { AppScrollView } from '../../components/ui/AppScrollView';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ScreenFooter, screenStyles } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import type { QuestionOutline } from '../../domain/contentModels';
import { useIsShort } from '../../hooks/useDeviceLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { useQuestionScroll } from './useQuestionScroll';

interface QuestionBodyProps {
  question: QuestionOutline;
  chosen: number | null;
  /** Undefined locks the choices and shows the explanation. */
  onChoose?(index: number): void;
  strikes?: StrikeControls;
  stemAccessory?: ReactNode;
  /** Gives the stem and its diagram a pane of their own, which stays beside the explanation. */
  hasStemPane?: boolean;
  /** The controls below the choices. */
  children?: ReactNode;
}

/** Give it the question's ID as `key`, so that each question starts scrolled to the top. */
export function QuestionBody({
  question,
  chosen,
  onChoose,
  strikes,
  stemAccessory,
  hasStemPane,
  children,
}: QuestionBodyProps) {
  const styles = useStyles();
  const { scrollView, scrollProps, hasHiddenContent, scrollToEnd, scrollToExplanation } =
    useQuestionScroll();
  // Rotation moves the stem to another parent, so the zoom viewer is rendered outside it.
  const [isImageOpen, setIsImageOpen] = useState(false);
  const isShort = useIsShort();
  // O and X stay within thumb reach, and in position when the explanation appears.
  const areChoicesDocked = question.type === 'ox' && !hasStemPane && !isShort;

  const stemProps = { question, isAnswerShown: !onChoose };
  const stem = (
    <StemCard {...stemProps} accessory={stemAccessory} onOpenImage={() => setIsImageOpen(true)} />
  );
  const choices = <ChoiceList {...{ question, chosen, onChoose, strikes }} />;
  return (
    <View style={styles.panes}>
      <ContentLanguageProvider>
        {hasStemPane && (
          <View testID="stem-pane" style={styles.stemPane}>
            <AppScrollView tabIndex={0}>{stem}</AppScrollView>
          </View>
        )}
        <Column shouldFill>
          <Column shouldFill>
            <AppScrollView
              {...scrollProps}
              ref={scrollView}
              tabIndex={areChoicesDocked ? 0 : undefined}
              testID="question-scroll"
              contentContainerStyle={screenStyles.content}
            >
              {!hasStemPane && stem}
              {!areChoicesDocked && choices}
              {!onChoose && (
                <View onLayout={scrollToExplanation}>
                  <Animated.View entering={FadeIn}>
                    <Card>
                      <Explanation question={question} chosen={chosen} />
                    </Card>
                  </Animated.View>
                </View>
              )}
            </AppScrollView>
            {onChoose && hasHiddenContent && !areChoicesDocked && (
              <Button
                isCompact
                variant="action"
                trailingIcon="arrow-down"
                label={t('question.choicesBelow')}
                onPress={scrollToEnd}
                style={styles.cue}
              />
            )}
          </Column>
          {children && (
            <ScreenFooter>
              {areChoicesDocked && choices}
              {children}
            </ScreenFooter>
          )}
        </Column>
        {isImageOpen && (
          <QuestionImageOverlay {...stemProps} onClose={() => setIsImageOpen(false)} />
        )}
      </ContentLanguageProvider>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  stemPane: {
    flex: 1,
    marginLeft: GUTTER,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.questionCard,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  cue: { position: 'absolute', bottom: SPACING.sm, right: GUTTER + SPACING.sm, maxWidth: '80%' },
}));
