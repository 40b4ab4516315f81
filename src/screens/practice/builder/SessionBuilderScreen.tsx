import { useState, type ReactNode } from 'react';
import { LoadingState } from '../../../components/LoadingState';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { AppScrollView } from '../../../components/ui/AppScrollView';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Screen, screenStyles } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import {
  applySelection,
  QUESTION_FORMATS,
  QUESTION_POOLS,
  type PooledQuestion,
  type QuestionSelection,
} from '../../../domain/practice/questionSelection';
import { formatInteger, t } from '../../../localization/translate';
import { SessionLengthControl } from '../SessionLengthPicker';
import { BuilderFooter } from './BuilderFooter';
import { ScopeCard } from './ScopeCard';
import { usePooledQuestions } from './usePooledQuestions';

const INITIAL_SELECTION: QuestionSelection = { pool: 'all', format: 'all', topicIds: [] };

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <AppText role="heading" variant="bodyBold">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

function BuilderForm({ pooledQuestions }: { pooledQuestions: readonly PooledQuestion[] }) {
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const { questions, poolCounts, topicCounts } = applySelection(pooledQuestions, selection);
  return (
    <>
      <AppScrollView contentContainerStyle={screenStyles.content}>
        <Section title={t('builder.poolTitle')}>
          <SegmentedControl
            label={t('builder.poolTitle')}
            values={QUESTION_POOLS}
            selectedValue={selection.pool}
            columnCount={3}
            getLabel={(pool) => t(`builder.pools.${pool}`)}
            getCaption={(pool) => formatInteger(poolCounts[pool])}
            onSelect={(pool) => setSelection({ ...selection, pool })}
          />
        </Section>
        <Section title={t('builder.formatTitle')}>
          <SegmentedControl
            label={t('builder.formatTitle')}
            values={QUESTION_FORMATS}
            selectedValue={selection.format}
            getLabel={(format) => t(`builder.formats.${format}`)}
            onSelect={(format) => setSelection({ ...selection, format })}
          />
        </Section>
        <Section title={t('practice.lengthPrompt')}>
          <SessionLengthControl preferenceName="sessionLength" />
        </Section>
        <ScopeCard
          topicIds={selection.topicIds}
          topicCounts={topicCounts}
          onChange={(topicIds) => setSelection({ ...selection, topicIds })}
        />
      </AppScrollView>
      <BuilderFooter questions={questions} />
    </>
  );
}

export function SessionBuilderScreen() {
  const { pooledQuestions, query } = usePooledQuestions();
  return (
    <Screen>
      <ScreenHeader title={t('practice.modes.custom')} />
      {!pooledQuestions || query.isError ? (
        <LoadingState query={query} />
      ) : (
        <BuilderForm pooledQuestions={pooledQuestions} />
      )}
    </Screen>
  );
}
