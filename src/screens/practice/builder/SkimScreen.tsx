import { useMemo } from 'react';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { AppList } from '../../../components/ui/AppList';
import { Screen, screenStyles } from '../../../components/ui/Screen';
import { ROWS_BELOW_HEADER_COUNT } from '../../../constants/layout';
import { useContent } from '../../../hooks/useRuntime';
import { t } from '../../../localization/translate';
import type { ScreenProps } from '../../../navigation/routes';
import { SkimCard } from './SkimCard';

// In viewports. Cards are tall, and some draw a figure.
const WINDOW_SIZE = 5;

export function SkimScreen({ route }: ScreenProps<'Skim'>) {
  const content = useContent();
  const { questionIds } = route.params;
  const questions = useMemo(
    () => content.listAvailableQuestions(questionIds),
    [content, questionIds],
  );
  const questionCount = t('common.questionCount', { count: questions.length });
  return (
    <Screen>
      <ScreenHeader
        title={t('builder.skimTitle')}
        subtitle={t('builder.skimSubtitle', { questions: questionCount })}
      />
      <AppList
        data={questions}
        initialNumToRender={ROWS_BELOW_HEADER_COUNT}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={screenStyles.content}
        renderItem={({ item, index }) => <SkimCard question={item} number={index + 1} />}
      />
    </Screen>
  );
}
