import type { ReactElement } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../components/ui/Screen';
import type { QueryStatus } from '../../hooks/useDatabaseQuery';
import { t } from '../../localization/translate';

interface SessionScreenProps {
  query: QueryStatus;
  /** Undefined until the session is in memory. */
  children: ReactElement | undefined;
}

/** The purple screen that the question, exam and result screens share. */
export function SessionScreen({ query, children }: SessionScreenProps) {
  if (!children && query.isError) {
    return (
      <Screen>
        <ScreenHeader title={t('tabs.PracticeTab')} />
        <LoadingState query={query} />
      </Screen>
    );
  }
  return <Screen background="question">{children ?? <LoadingState query={query} />}</Screen>;
}
