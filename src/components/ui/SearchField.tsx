import { useState } from 'react';
import { TextInput, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { FONT_FAMILIES, TEXT_STYLES } from '../../constants/typography';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

// The field does not scroll with the results, so unlimited scaling would crowd them out.
const MAX_FONT_SCALE = 1.4;
const BORDER_WIDTH = 2;

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  initialText?: string;
  onChangeText(text: string): void;
  /** Use 'surfaceMuted' on a card or in a dialog. */
  color?: ColorName;
}

/** Keeps its own text, so a keystroke renders nothing else and Hangul composes inside a Portal. */
export function SearchField({
  label,
  initialText = '',
  onChangeText,
  color = 'surface',
}: SearchFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [text, setText] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);

  function changeText(nextText: string) {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <View style={[styles.field, { backgroundColor: colors[color] }, isFocused && styles.focused]}>
      <Icon name="magnifying-glass" color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {text !== '' && (
        <SpringPressable
          label={t('search.clear')}
          onPress={() => changeText('')}
          style={styles.clearButton}
        >
          <Icon name="circle-xmark" color={colors.textSecondary} size={18} />
        </SpringPressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.round,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    // No lineHeight: iOS draws the text of a single-line input off-centre with one.
    fontFamily: FONT_FAMILIES.pretendard.medium,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    // The border of the field is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
