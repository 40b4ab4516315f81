import { View } from 'react-native';
import { Mascot } from '../../components/ui/Mascot';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

/** Matches the native splash screen. It has no text, because the fonts may still be loading. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <Mascot size={128} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
