import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { PressableCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column } from '../../components/ui/Stack';
import { SPACING } from '../../constants/layout';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

export function MostMissedLink() {
  const colors = useColors();
  const navigation = useStackNavigation();
  const title = t('wrongNotes.mostMissed.title');
  return (
    <PressableCard label={title} onPress={() => navigation.push('MostMissed')} style={styles.row}>
      <IconCircle
        icon="ranking-star"
        color={colors.wrongContainer}
        onColor={colors.onWrongContainer}
      />
      <Column shouldFill>
        <AppText variant="bodyBold">{title}</AppText>
      </Column>
      <Icon name="chevron-right" color={colors.textSecondary} size={13} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
