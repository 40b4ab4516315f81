import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function FigurePlaceholder({ alt }: { alt?: string }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.placeholder}>
      <Icon name="image" size={28} color={colors.textSecondary} />
      <AppText variant="smallBold" color="textSecondary" isCentered>
        {t('figure.unavailable')}
      </AppText>
      {alt !== undefined && (
        <AppText variant="small" color="textSecondary" isCentered>
          {alt}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
