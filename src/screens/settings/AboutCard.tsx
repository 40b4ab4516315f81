import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Mascot } from '../../components/ui/Mascot';
import { Column, Row } from '../../components/ui/Stack';
import { SPACING } from '../../constants/layout';
import { useRuntime } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

const STATEMENTS = [
  { name: 'disclaimer', icon: 'circle-info' },
  { name: 'authorship', icon: 'robot' },
  { name: 'storage', icon: 'lock' },
] as const;

export function AboutCard() {
  const colors = useColors();
  const { services, content } = useRuntime();
  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <Mascot size={64} />
        <Column shouldFill>
          <AppText variant="title">{t('app.name')}</AppText>
          <AppText variant="smallBold">{t('app.subtitle')}</AppText>
          <AppText variant="small">
            {t('settings.appVersion', { version: services.appVersion })}
          </AppText>
          <AppText variant="small">
            {t('settings.contentVersion', { version: content.meta.version })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('settings.contentCounts', {
              questions: t('common.questionCount', { count: content.questions.length }),
              count: content.cards.length,
            })}
          </AppText>
        </Column>
      </Row>
      <Divider />
      {STATEMENTS.map(({ name, icon }) => (
        <Column key={name} gap="xs">
          <Row>
            <Icon name={icon} color={colors.accent} size={14} />
            <AppText role="heading" variant="bodyBold">
              {t(`settings.${name}Title`)}
            </AppText>
          </Row>
          <AppText variant="small" color="textSecondary">
            {t(`settings.${name}`)}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
