import { useState } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { AppText } from '../ui/AppText';
import { useIsRecalling } from './RecallContext';

interface RecallTextProps {
  text: string;
  /** Tells a screen reader which text is hidden, such as a pin's number or a cell's headers. */
  cue: string;
}

/** The hidden text keeps its size, so revealing it moves nothing. */
function RevealableText({ text, cue }: RecallTextProps) {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);

  function revealText() {
    setIsRevealed(true);
    AccessibilityInfo.announceForAccessibility(text);
  }

  return (
    <Pressable
      role="button"
      aria-label={isRevealed ? `${cue}: ${text}` : t('recall.reveal', { cue })}
      aria-expanded={isRevealed}
      onPress={revealText}
      style={styles.target}
    >
      <View aria-hidden style={!isRevealed && styles.mask}>
        <AppText variant="small" style={!isRevealed && styles.hiddenText}>
          {text}
        </AppText>
      </View>
    </Pressable>
  );
}

/** Small text that recall mode hides until it is tapped. */
export function RecallText(props: RecallTextProps) {
  return useIsRecalling() ? (
    <RevealableText {...props} />
  ) : (
    <AppText variant="small">{props.text}</AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  mask: { minWidth: TOUCH_TARGET, borderRadius: SPACING.sm, backgroundColor: colors.recallMask },
  hiddenText: { opacity: 0 },
}));
