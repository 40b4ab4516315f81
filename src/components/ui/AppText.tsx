import { Children, isValidElement, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { FONT_FAMILIES, TEXT_STYLES, type TextVariant } from '../../constants/typography';
import {
  joinKoreanWords,
  selectTypeface,
  splitAtBorrowedPunctuation,
} from '../../domain/fontSelection';
import { useLanguage } from '../../hooks/useLanguage';
import { useColors } from '../../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Text that the user typed is always in Pretendard. */
  isUserText?: boolean;
}

function extractText(node: ReactNode): string {
  if (typeof node === 'string') return node;
  if (Array.isArray(node)) return node.map(extractText).join('');
  return isValidElement<TextProps>(node) ? extractText(node.props.children) : '';
}

/** Android breaks Korean between any two syllables, and React Native has no option for it there. */
function keepWordsWhole(children: ReactNode): ReactNode {
  if (Platform.OS !== 'android') return children;
  return Children.map(children, (child) =>
    typeof child === 'string' ? joinKoreanWords(child) : child,
  );
}

function borrowPunctuation(children: ReactNode): ReactNode {
  return Children.map(children, (child) =>
    typeof child === 'string'
      ? splitAtBorrowedPunctuation(child).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} style={styles.punctuation}>
              {part}
            </Text>
          ),
        )
      : child,
  );
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isUserText,
  style,
  children,
  ...props
}: AppTextProps) {
  const colors = useColors();
  const language = useLanguage();
  const { role, weight, fontSize, lineHeight } = TEXT_STYLES[variant];
  const typeface = isUserText
    ? 'pretendard'
    : selectTypeface(role, language, extractText(children));
  const content = keepWordsWhole(children);
  const fontFamily = FONT_FAMILIES[typeface][weight];
  return (
    <Text
      {...props}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles.text,
        { fontFamily, fontSize, lineHeight, color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    >
      {typeface === 'jua' ? borrowPunctuation(content) : content}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Text wraps inside its parent, and a word that is wider than the parent breaks.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  punctuation: { fontFamily: FONT_FAMILIES.pretendard.bold },
  centered: { textAlign: 'center' },
});
