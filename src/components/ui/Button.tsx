import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS, RAISED_SHADOW, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

/** 'action' and 'subtle' are the primary and secondary buttons on the purple background. */
type ButtonVariant = 'primary' | 'action' | 'secondary' | 'subtle' | 'danger';

const VARIANTS: Record<
  ButtonVariant,
  { fill: ColorName; gradientEnd?: ColorName; text: ColorName }
> = {
  primary: { fill: 'primary', gradientEnd: 'primaryGradientEnd', text: 'onPrimary' },
  action: { fill: 'action', gradientEnd: 'actionGradientEnd', text: 'onAction' },
  secondary: { fill: 'primaryContainer', text: 'onPrimaryContainer' },
  subtle: { fill: 'questionControl', text: 'onQuestion' },
  danger: { fill: 'wrongContainer', text: 'onWrongContainer' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: string;
  trailingIcon?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isDisabled,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { fill, gradientEnd, text } = VARIANTS[variant];
  return (
    <SpringPressable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        gradientEnd && styles.raised,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {gradientEnd && (
        <LinearGradient
          colors={[colors[fill], colors[gradientEnd]]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {icon && <Icon name={icon} color={colors[text]} />}
      <AppText variant="heading" color={text} isCentered>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={colors[text]} />}
    </SpringPressable>
  );
}

export const BUTTON_HEIGHT = 52;

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADIUS.control },
  raised: { boxShadow: RAISED_SHADOW },
  compact: { minHeight: TOUCH_TARGET },
  disabled: { opacity: 0.5 },
});
