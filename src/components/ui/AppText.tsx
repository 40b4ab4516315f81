import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { TEXT_STYLES, type TextVariant } from '../../constants/typography';
import { useColors } from '../../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // Lets text wrap inside a row instead of overflowing it.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
