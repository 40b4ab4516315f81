import { useState } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { TOUCH_TARGET } from '../../constants/layout';
import type { KeyTermSegment } from '../../domain/keyTerms';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { AppText } from '../ui/AppText';

/**
 * A sentence whose key terms are hidden. A tap on a term reveals it. A tap elsewhere on the
 * sentence, which is also how a screen reader activates it, reveals the first hidden term.
 */
export function RecallSentence({ segments }: { segments: readonly KeyTermSegment[] }) {
  const styles = useStyles();
  const [revealedIndexes, setRevealedIndexes] = useState<readonly number[]>([]);
  const isHidden = (segment: KeyTermSegment, index: number) =>
    segment.isKeyTerm && !revealedIndexes.includes(index);
  const firstHiddenIndex = segments.findIndex(isHidden);
  const label = segments
    .map((segment, index) => (isHidden(segment, index) ? t('recall.blank') : segment.text))
    .join('');

  function revealTerm(index: number) {
    const segment = segments[index];
    if (!segment) return;
    setRevealedIndexes((indexes) => [...indexes, index]);
    AccessibilityInfo.announceForAccessibility(segment.text);
  }

  function renderSegment(segment: KeyTermSegment, index: number) {
    if (!segment.isKeyTerm) return segment.text;
    const isTermHidden = isHidden(segment, index);
    return (
      <AppText
        key={index}
        variant="bodyBold"
        color="onPrimaryContainer"
        testID={isTermHidden ? 'hidden-key-term' : 'key-term'}
        onPress={isTermHidden ? () => revealTerm(index) : undefined}
        style={isTermHidden && styles.hiddenTerm}
      >
        {segment.text}
      </AppText>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={firstHiddenIndex < 0}
      accessibilityHint={firstHiddenIndex < 0 ? undefined : t('recall.revealHint')}
      onPress={() => revealTerm(firstHiddenIndex)}
      style={styles.sentence}
    >
      <AppText aria-hidden>{segments.map(renderSegment)}</AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sentence: { minHeight: TOUCH_TARGET },
  // The text takes the mask's colour: Android treats a transparent span colour as unset.
  hiddenTerm: { color: colors.recallMask, backgroundColor: colors.recallMask },
}));
