import type { OpenSession } from '../../domain/practice/openSession';
import { useOpenRecordQuery } from '../../hooks/useOpenRecordQuery';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import type { OpenExam } from '../../stores/exam/examStore';

export interface ExamProps {
  openSession: OpenSession;
  exam: OpenExam;
}

/** `examProps` is undefined until the exam and its session are in memory. */
export function useOpenExam(sessionId: string) {
  const { loadExam } = useActions('exam');
  const openSession = useAppStore('session', (state) => state.openSessions[sessionId]);
  const exam = useAppStore('exam', (state) => state.openExams[sessionId]);
  const examProps: ExamProps | undefined = openSession && exam && { openSession, exam };
  const query = useOpenRecordQuery(`exam/${sessionId}`, examProps !== undefined, () =>
    loadExam(sessionId),
  );
  return { examProps, query };
}
