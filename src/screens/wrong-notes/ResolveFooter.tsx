import { Button } from '../../components/ui/Button';
import { ScreenFooter } from '../../components/ui/Screen';
import { useContent } from '../../hooks/useRuntime';
import { useStartSession } from '../../hooks/useStartSession';

interface ResolveFooterProps {
  label: string;
  questionIds: readonly string[];
}

/** Starts a re-solve across folders. It renders nothing when no question is still available. */
export function ResolveFooter({ label, questionIds }: ResolveFooterProps) {
  const startSession = useStartSession();
  const questions = useContent().listAvailableQuestions(questionIds);
  if (questions.length === 0) return null;
  return (
    <ScreenFooter>
      <Button
        icon="rotate-right"
        label={label}
        onPress={() => startSession({ mode: 'allFolders', questions })}
      />
    </ScreenFooter>
  );
}
