import type { ReactElement } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../components/ui/Screen';
import type { Loader } from '../../hooks/useLoader';
import { t } from '../../localization/translate';

interface SessionScreenProps {
  loader: Loader;
  /** Undefined until the session is in memory. */
  children: ReactElement | undefined;
}

/** The purple screen that the question, exam and result screens share. */
export function SessionScreen({ loader, children }: SessionScreenProps) {
  if (!children && loader.hasFailed) {
    return (
      <Screen>
        <ScreenHeader title={t('tabs.PracticeTab')} />
        <LoadingState loader={loader} />
      </Screen>
    );
  }
  return <Screen background="question">{children ?? <LoadingState loader={loader} />}</Screen>;
}
