import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column, Row } from '../../components/ui/Stack';
import { SUBJECT_STYLES } from '../../constants/subjectStyles';
import type { Subject } from '../../domain/contentModels';
import type { AttemptTotals } from '../../domain/studyModels';
import { useEdition } from '../../hooks/useLanguage';
import { formatAccuracy, formatTotals } from '../../localization/format';

export function SubjectTotalsRow({ subject, totals }: { subject: Subject; totals: AttemptTotals }) {
  const edition = useEdition();
  const counts = formatTotals(totals);
  const accuracy = formatAccuracy(totals);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${edition.getSubjectName(subject.id)}, ${counts}, ${accuracy}`}
      style={styles.card}
    >
      <Row gap="md">
        <IconCircle {...SUBJECT_STYLES[subject.id]} />
        <Row shouldFill shouldSpread>
          <Column style={styles.text}>
            <AppText variant="bodyBold">{edition.getSubjectName(subject.id)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {counts}
            </AppText>
          </Column>
          <AppText variant="title">{accuracy}</AppText>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  // The accuracy wraps below the name only when the name would get less than this width.
  text: { flexGrow: 1, flexBasis: 130 },
});
