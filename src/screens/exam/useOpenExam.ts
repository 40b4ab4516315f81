import { useCallback } from 'react';
import type { OpenSession } from '../../domain/practice/openSession';
import { useLoader } from '../../hooks/useLoader';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import type { OpenExam } from '../../stores/exam/examStore';

export interface ExamProps {
  open: OpenSession;
  exam: OpenExam;
}

/** `examProps` is undefined until the exam and its session are in memory. */
export function useOpenExam(sessionId: string) {
  const { loadExam } = useActions('exam');
  const loader = useLoader(useCallback(() => loadExam(sessionId), [loadExam, sessionId]));
  const open = useAppStore('session', (state) => state.openSessions[sessionId]);
  const exam = useAppStore('exam', (state) => state.openExams[sessionId]);
  const examProps: ExamProps | undefined = open && exam && { open, exam };
  return { examProps, loader };
}
