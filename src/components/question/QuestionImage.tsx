import { useState } from 'react';
import { Image, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { DIAGRAM_ASSETS } from '../../content/diagramAssets';
import type { Question } from '../../domain/contentModels';
import { useIsShort } from '../../hooks/useDeviceLayout';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** Renders nothing for a question without `imageAsset`. */
export function QuestionImage({ question: { imageAsset, imageAlt } }: { question: Question }) {
  const styles = useStyles();
  const colors = useColors();
  const isShort = useIsShort();
  const [failedAsset, setFailedAsset] = useState<string>();
  if (!imageAsset) return null;

  const source = DIAGRAM_ASSETS[imageAsset];
  if (source === undefined || failedAsset === imageAsset) {
    return (
      <View style={styles.placeholder}>
        <Icon name="image" size={28} color={colors.textSecondary} />
        <AppText variant="smallBold" color="textSecondary">
          {t('question.imageUnavailable')}
        </AppText>
        <AppText variant="small" color="textSecondary" isCentered>
          {imageAlt}
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.frame, isShort && styles.shortFrame]}>
      <View style={styles.ratio}>
        <Image
          source={source}
          accessible
          accessibilityLabel={imageAlt}
          resizeMode="contain"
          onError={() => setFailedAsset(imageAsset)}
          style={styles.image}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.diagram,
  },
  shortFrame: { maxWidth: 320 },
  // Yoga applies `aspectRatio` before `maxWidth`, so they cannot be on the same view.
  ratio: { width: '100%', aspectRatio: 3 / 2 },
  image: { width: '100%', height: '100%' },
  placeholder: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
