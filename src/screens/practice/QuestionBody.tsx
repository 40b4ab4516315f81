import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { ChoiceList } from '../../components/question/ChoiceList';
import { Explanation } from '../../components/question/Explanation';
import { StemCard } from '../../components/question/StemCard';
import { Card } from '../../components/ui/Card';
import { screenStyles } from '../../components/ui/Screen';
import { GUTTER } from '../../constants/layout';
import type { Question } from '../../domain/contentModels';

interface QuestionBodyProps {
  question: Question;
  chosen: number | null;
  /** Undefined locks the choices and shows the explanation. */
  onChoose?(index: number): void;
  stemAccessory?: ReactNode;
}

/** Give it the question's ID as `key`, so that each question starts scrolled to the top. */
export function QuestionBody({ question, chosen, onChoose, stemAccessory }: QuestionBodyProps) {
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const hasRevealedExplanation = useRef(false);

  function revealExplanation({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A later layout comes from rotation, which must keep the scroll offset.
    if (hasRevealedExplanation.current) return;
    hasRevealedExplanation.current = true;
    const offsetOfBottomEdge = layout.y + layout.height + GUTTER - viewportHeight.current;
    const y = Math.max(0, Math.min(layout.y, offsetOfBottomEdge));
    scrollView.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <ScrollView
      ref={scrollView}
      testID="question-scroll"
      contentContainerStyle={screenStyles.content}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
      }}
    >
      <StemCard question={question} accessory={stemAccessory} />
      <ChoiceList question={question} chosen={chosen} onChoose={onChoose} />
      {!onChoose && (
        <View onLayout={revealExplanation}>
          <Animated.View entering={FadeIn}>
            <Card>
              <Explanation question={question} chosen={chosen} />
            </Card>
          </Animated.View>
        </View>
      )}
    </ScrollView>
  );
}
