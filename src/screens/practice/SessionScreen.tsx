import type { ReactElement } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../components/ui/Screen';
import type { QueryStatus } from '../../hooks/useDatabaseQuery';
import { useIsWide } from '../../hooks/useDeviceLayout';
import { t } from '../../localization/translate';

interface SessionScreenProps {
  query: QueryStatus;
  /** Uses the whole width of a wide window, for two panes. */
  hasPanes?: boolean;
  /** Undefined until the session is in memory. */
  children: ReactElement | undefined;
}

/** The purple screen that the question, exam and result screens share. */
export function SessionScreen({ query, hasPanes, children }: SessionScreenProps) {
  const width = useIsWide() && hasPanes ? 'grid' : 'reading';
  if (!children && query.isError) {
    return (
      <Screen>
        <ScreenHeader title={t('tabs.PracticeTab')} />
        <LoadingState query={query} />
      </Screen>
    );
  }
  return (
    <Screen background="question" width={width}>
      {children ?? <LoadingState query={query} />}
    </Screen>
  );
}
