import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppText } from '../../components/ui/AppText';
import { listMissedQuestions, type OpenSession } from '../../domain/practice/openSession';
import { useActions } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { NextStepButton } from '../plan/NextStepButton';
import { useNextPlanStep } from '../plan/useNextPlanStep';
import { ResultList } from './ResultList';
import { ScoreCard } from './ScoreCard';
import { SessionScreen } from './SessionScreen';
import { useOpenSession } from './useOpenSession';

function describeScore(fraction: number) {
  if (fraction === 1) return { headline: t('result.headlines.perfect'), mood: 'cheering' } as const;
  if (fraction >= 0.8) return { headline: t('result.headlines.strong'), mood: 'cheering' } as const;
  if (fraction >= 0.6) return { headline: t('result.headlines.fair'), mood: 'happy' } as const;
  return { headline: t('result.headlines.weak'), mood: 'thinking' } as const;
}

function SessionResult({ openSession }: { openSession: OpenSession }) {
  const missedQuestions = listMissedQuestions(openSession);
  const hasHomeBelow = useNavigationState(({ routes }) => routes.at(-2)?.name === 'PracticeHome');
  const nextStep = useNextPlanStep(openSession.session.id);
  const questionCount = openSession.questions.length;
  const correctCount = questionCount - missedQuestions.length;
  return (
    <ResultList
      openSession={openSession}
      questions={missedQuestions}
      nextAction={nextStep && <NextStepButton step={nextStep} />}
      closeLabel={t(hasHomeBelow ? 'result.backToHome' : 'result.done')}
    >
      <ScoreCard
        {...describeScore(correctCount / questionCount)}
        correctCount={correctCount}
        questionCount={questionCount}
        activeMs={openSession.session.activeMs}
      />
      {missedQuestions.length > 0 && (
        <AppText role="heading" variant="heading" color="onQuestion">
          {t('result.missedQuestions')}
        </AppText>
      )}
    </ResultList>
  );
}

export function SessionResultScreen({ route }: ScreenProps<'SessionResult'>) {
  const { sessionId } = route.params;
  const { openSession, query } = useOpenSession(sessionId);
  const { dismissSession } = useActions('session');
  // Resume offers a result until it has been shown.
  useEffect(() => dismissSession(sessionId), [dismissSession, sessionId]);
  return (
    <SessionScreen query={query}>
      {openSession && <SessionResult openSession={openSession} />}
    </SessionScreen>
  );
}
