import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { ContentLanguageProvider } from '../../components/ContentLanguage';
import { ChoiceList } from '../../components/question/ChoiceList';
import { Explanation } from '../../components/question/Explanation';
import { StemCard } from '../../components/question/StemCard';
import { AppScrollView, type AppScrollViewHandle } from '../../components/ui/AppScrollView';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { screenStyles } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { GUTTER, SPACING, TOUCH_TARGET } from '../../constants/layout';
import type { QuestionOutline } from '../../domain/contentModels';
import { t } from '../../localization/translate';

// Up to this much content below the viewport is only padding and the edge of the last choice.
const MAX_HIDDEN_HEIGHT = GUTTER + TOUCH_TARGET / 2;

interface QuestionBodyProps {
  question: QuestionOutline;
  chosen: number | null;
  /** Undefined locks the choices and shows the explanation. */
  onChoose?(index: number): void;
  stemAccessory?: ReactNode;
}

/** Give it the question's ID as `key`, so that each question starts scrolled to the top. */
export function QuestionBody({ question, chosen, onChoose, stemAccessory }: QuestionBodyProps) {
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<AppScrollViewHandle>(null);
  const metrics = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const hasScrolledToExplanation = useRef(false);
  const [hasHiddenContent, setHasHiddenContent] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics.current>) {
    const { offset, viewportHeight, contentHeight } = Object.assign(metrics.current, changes);
    setHasHiddenContent(
      viewportHeight > 0 && contentHeight - offset - viewportHeight > MAX_HIDDEN_HEIGHT,
    );
  }

  function scrollToLastChoice() {
    const { contentHeight, viewportHeight } = metrics.current;
    scrollView.current?.scrollToOffset(contentHeight - viewportHeight, !isMotionReduced);
  }

  function scrollToExplanation({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A later layout comes from rotation, which must keep the scroll position.
    if (hasScrolledToExplanation.current) return;
    hasScrolledToExplanation.current = true;
    const offsetOfBottomEdge = layout.y + layout.height + GUTTER - metrics.current.viewportHeight;
    const offset = Math.max(0, Math.min(layout.y, offsetOfBottomEdge));
    scrollView.current?.scrollToOffset(offset, !isMotionReduced);
  }

  return (
    <Column shouldFill>
      <AppScrollView
        ref={scrollView}
        testID="question-scroll"
        contentContainerStyle={screenStyles.content}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
      >
        <ContentLanguageProvider>
          <StemCard question={question} isAnswerShown={!onChoose} accessory={stemAccessory} />
          <ChoiceList question={question} chosen={chosen} onChoose={onChoose} />
          {!onChoose && (
            <View onLayout={scrollToExplanation}>
              <Animated.View entering={FadeIn}>
                <Card>
                  <Explanation question={question} chosen={chosen} />
                </Card>
              </Animated.View>
            </View>
          )}
        </ContentLanguageProvider>
      </AppScrollView>
      {onChoose && hasHiddenContent && (
        <Button
          isCompact
          variant="action"
          trailingIcon="arrow-down"
          label={t('question.choicesBelow')}
          onPress={scrollToLastChoice}
          style={styles.cue}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cue: { position: 'absolute', bottom: SPACING.sm, right: GUTTER + SPACING.sm, maxWidth: '80%' },
});
