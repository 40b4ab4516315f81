import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { QueryStatus } from '../hooks/useDatabaseQuery';
import { t } from '../localization/translate';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

/** Stands in for a screen's content: a spinner, or an error with Retry once `query` has failed. */
export function LoadingState({ query }: { query: QueryStatus }) {
  if (!query.isError) {
    return (
      <ActivityIndicator size="large" aria-label={t('common.loading')} style={styles.spinner} />
    );
  }
  return (
    <EmptyState mood="worried" title={t('errors.loadTitle')} message={t('errors.loadMessage')}>
      <Button label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
