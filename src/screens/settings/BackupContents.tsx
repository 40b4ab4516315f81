import type { BackupSummary } from '../../backup/readBackup';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Stack';
import { toLocalDate } from '../../domain/localDate';
import { useIsTablet } from '../../hooks/useDeviceLayout';
import { formatDate } from '../../localization/format';
import { formatInteger, t } from '../../localization/translate';

const PHONE_TABLES = ['attempts', 'wrongItems', 'bookmarks', 'exams'] as const;
const TABLET_TABLES = [...PHONE_TABLES, 'notes'] as const;

export function BackupContents({ summary: { createdAt, rowCounts } }: { summary: BackupSummary }) {
  const isTablet = useIsTablet();
  return (
    <Card color="surfaceMuted">
      <AppText variant="bodyBold">
        {t('backup.restore.createdOn', { date: formatDate(toLocalDate(createdAt), 'long') })}
      </AppText>
      {(isTablet ? TABLET_TABLES : PHONE_TABLES).map((table) => (
        <Row key={table} accessible shouldSpread testID={`backup-count-${table}`}>
          <AppText variant="small">{t(`backup.restore.counts.${table}`)}</AppText>
          <AppText variant="smallBold">{formatInteger(rowCounts[table])}</AppText>
        </Row>
      ))}
      {!isTablet && rowCounts.notes > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('backup.restore.hiddenNotes')}
        </AppText>
      )}
    </Card>
  );
}
