import compact from 'lodash/compact';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Stack';
import { toLocalDate } from '../../domain/localDate';
import { useIsTablet } from '../../hooks/useDeviceLayout';
import { formatDate } from '../../localization/format';
import { t } from '../../localization/translate';
import type { Confirmation } from '../../stores/settings/restoreStore';

type ChangeCounts = Confirmation['preview']['changes'][number];

function describeChanges({ addedCount, changedCount, removedCount }: ChangeCounts): string {
  return compact([
    addedCount && t('backup.merge.added', { count: addedCount }),
    changedCount && t('backup.merge.changed', { count: changedCount }),
    removedCount && t('backup.merge.removed', { count: removedCount }),
  ]).join(' · ');
}

export function MergePreviewCard({
  confirmation: { summary, preview },
}: {
  confirmation: Confirmation;
}) {
  const isTablet = useIsTablet();
  const changes = preview.changes.filter(({ category }) => isTablet || category !== 'notes');
  const remarks = compact([
    preview.changes.length === 0 && t('backup.merge.nothingNew'),
    isTablet &&
      preview.conflictingNoteCount > 0 &&
      t('backup.merge.conflicts', { count: preview.conflictingNoteCount }),
    !isTablet && summary.rowCounts.notes > 0 && t('backup.restore.hiddenNotes'),
  ]);
  return (
    <Card color="surfaceMuted">
      <AppText variant="bodyBold">
        {t('backup.restore.createdOn', {
          date: formatDate(toLocalDate(summary.createdAt), 'long'),
        })}
      </AppText>
      {changes.map((counts) => (
        <Row
          key={counts.category}
          accessible
          shouldSpread
          testID={`merge-changes-${counts.category}`}
        >
          <AppText variant="small">{t(`backup.merge.categories.${counts.category}`)}</AppText>
          <AppText variant="smallBold">{describeChanges(counts)}</AppText>
        </Row>
      ))}
      {remarks.map((remark) => (
        <AppText key={remark} variant="small" color="textSecondary">
          {remark}
        </AppText>
      ))}
    </Card>
  );
}
