import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { PressableCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Column } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/layout';
import { SUBJECT_STYLES } from '../../../constants/subjectStyles';
import { ATLAS_SUBJECT_ID } from '../../../domain/figures/atlas';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { t } from '../../../localization/translate';

const { color, onColor, icon } = SUBJECT_STYLES[ATLAS_SUBJECT_ID];

export function AtlasLink() {
  const navigation = useStackNavigation();
  return (
    <PressableCard
      label={`${t('atlas.title')}, ${t('atlas.summary')}`}
      onPress={() => navigation.navigate('ToothAtlas')}
      style={styles.card}
    >
      <IconCircle icon={icon} color={onColor} onColor={color} />
      <Column shouldFill>
        <AppText variant="heading" style={styles.text}>
          {t('atlas.title')}
        </AppText>
        <AppText variant="caption" style={styles.text}>
          {t('atlas.summary')}
        </AppText>
      </Column>
      <Icon name="chevron-right" color={onColor} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    marginBottom: SPACING.md,
    backgroundColor: color,
  },
  text: { color: onColor },
});
