import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface TextButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: string;
  isOutlined?: boolean;
  color?: ColorName;
}

/** A minor action on a card: an icon and a label, without a fill. */
export function TextButton({
  icon,
  isOutlined,
  color = 'accent',
  style,
  ...props
}: TextButtonProps) {
  const colors = useColors();
  return (
    <SpringPressable {...props} style={[styles.button, style]}>
      <Icon name={icon} color={colors[color]} size={14} isOutlined={isOutlined} />
      <AppText variant="smallBold" color={color}>
        {props.label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
  },
});
