import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Stack';
import { TextButton } from '../../../components/ui/TextButton';
import { SPACING, TOUCH_TARGET } from '../../../constants/layout';
import { useContent } from '../../../hooks/useRuntime';
import { t } from '../../../localization/translate';
import { SubjectScope, type ScopeProps } from './SubjectScope';

export function ScopeCard(props: ScopeProps) {
  const { subjects } = useContent();
  const { topicIds, onChange } = props;
  return (
    <Card style={styles.card}>
      <Row shouldSpread style={styles.header}>
        <AppText role="heading" variant="bodyBold">
          {t('builder.scopeTitle')}
        </AppText>
        {topicIds.length === 0 ? (
          <AppText variant="small" color="textSecondary">
            {t('builder.everySubject')}
          </AppText>
        ) : (
          <TextButton
            icon="xmark"
            label={t('builder.clearScope', { count: topicIds.length })}
            onPress={() => onChange([])}
          />
        )}
      </Row>
      {subjects.map(({ id }) => (
        <SubjectScope key={id} subjectId={id} {...props} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm },
  header: { minHeight: TOUCH_TARGET, alignContent: 'center' },
});
