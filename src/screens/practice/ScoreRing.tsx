import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/ui/AppText';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const SIZE = 148;
const STROKE_WIDTH = 14;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const FILL_DURATION_MS = 800;

interface ScoreRingProps {
  correctCount: number;
  questionCount: number;
  isFailing?: boolean;
}

export function ScoreRing({ correctCount, questionCount, isFailing }: ScoreRingProps) {
  const colors = useColors();
  const filledFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - filledFraction.get()),
  }));
  useEffect(() => {
    filledFraction.set(withTiming(correctCount / questionCount, { duration: FILL_DURATION_MS }));
  }, [filledFraction, correctCount, questionCount]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('result.scoreLabel', { correctCount, questionCount })}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.track}>
        <Circle {...RING} stroke={colors.primaryContainer} />
        {correctCount > 0 && (
          <AnimatedCircle
            {...RING}
            stroke={isFailing ? colors.wrongBorder : colors.correctBorder}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      <AppText variant={questionCount < 100 ? 'display' : 'title'} allowFontScaling={false}>
        {`${correctCount}/${questionCount}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  track: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
