import { sampleWithoutRepetition } from '../domain/sampling';
import type { SessionRequest } from '../stores/practice/sessionStore';
import { useActions, useRuntime } from './useRuntime';
import { useStackNavigation } from './useStackNavigation';

/** Returns a function that draws `length` of `request.questions` at random and opens the session. */
export function useStartSession() {
  const navigation = useStackNavigation();
  const { random } = useRuntime().services;
  const { startSession } = useActions('session');
  return (request: SessionRequest, length: number | 'all' = 'all') => {
    const questions = sampleWithoutRepetition(request.questions, length, random);
    navigation.push('Question', { sessionId: startSession({ ...request, questions }) });
  };
}
