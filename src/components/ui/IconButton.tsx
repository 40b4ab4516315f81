import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS, TOUCH_TARGET } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

export type IconButtonVariant = 'surface' | 'muted' | 'question' | 'primary' | 'action';

const VARIANTS: Record<IconButtonVariant, { fill: ColorName; icon: ColorName }> = {
  surface: { fill: 'surface', icon: 'text' },
  muted: { fill: 'surfaceMuted', icon: 'text' },
  question: { fill: 'questionControl', icon: 'onQuestion' },
  primary: { fill: 'primary', icon: 'onPrimary' },
  action: { fill: 'action', icon: 'onAction' },
};

export interface IconButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: string;
  variant?: IconButtonVariant;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  variant = 'surface',
  isOutlined,
  style,
  ...props
}: IconButtonProps) {
  const colors = useColors();
  const variantColors = VARIANTS[variant];
  return (
    <SpringPressable
      {...props}
      style={[
        styles.button,
        { backgroundColor: colors[variantColors.fill] },
        props.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={colors[variantColors.icon]} size={17} isOutlined={isOutlined} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
