import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useGuardPress } from './DoubleTapGuard';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const SPRING = { damping: 18, stiffness: 400, mass: 0.6 };

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  /** The accessibility label. */
  label: string;
  onPress(): void;
  /** Lets every tap of a quick series act, as on Undo. Only for a control that stays in position. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable element. Reanimated skips the spring under reduced motion. */
export function SpringPressable({
  label,
  onPress,
  isRepeatable,
  style,
  role = 'button',
  ...props
}: SpringPressableProps) {
  const guardPress = useGuardPress();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      {...props}
      role={role}
      aria-label={label}
      onPress={() => (isRepeatable ? onPress() : guardPress(onPress))}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, scaleStyle]}
    />
  );
}
