import { useState } from 'react';
import { LoadingState } from '../../../components/LoadingState';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { AppScrollView } from '../../../components/ui/AppScrollView';
import { FieldCard } from '../../../components/ui/FieldCard';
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

function BuilderForm({ pooledQuestions }: { pooledQuestions: readonly PooledQuestion[] }) {
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const { questions, poolCounts, topicCounts } = applySelection(pooledQuestions, selection);
  return (
    <>
      <AppScrollView contentContainerStyle={screenStyles.content}>
        <FieldCard title={t('builder.poolTitle')}>
          <SegmentedControl
            label={t('builder.poolTitle')}
            values={QUESTION_POOLS}
            selectedValue={selection.pool}
            columnCount={3}
            getLabel={(pool) => t(`builder.pools.${pool}`)}
            getCaption={(pool) => formatInteger(poolCounts[pool])}
            onSelect={(pool) => setSelection({ ...selection, pool })}
          />
        </FieldCard>
        <FieldCard title={t('builder.formatTitle')}>
          <SegmentedControl
            label={t('builder.formatTitle')}
            values={QUESTION_FORMATS}
            selectedValue={selection.format}
            getLabel={(format) => t(`builder.formats.${format}`)}
            onSelect={(format) => setSelection({ ...selection, format })}
          />
        </FieldCard>
        <FieldCard title={t('practice.lengthPrompt')}>
          <SessionLengthControl preferenceName="sessionLength" />
        </FieldCard>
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
