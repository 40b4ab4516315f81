import { Button } from '../../components/ui/Button';
import { ScreenFooter } from '../../components/ui/Screen';
import { useContent } from '../../hooks/useRuntime';
import { useStartSession } from '../../hooks/useStartSession';

interface ResolveActionProps {
  label: string;
  questionIds: readonly string[];
  /** Renders a compact button for a screen's header, instead of a footer. */
  isInHeader?: boolean;
}

/** Starts a re-solve across folders. It renders nothing when no question is still available. */
export function ResolveAction({ label, questionIds, isInHeader }: ResolveActionProps) {
  const startSession = useStartSession();
  const questions = useContent().listAvailableQuestions(questionIds);
  if (questions.length === 0) return null;
  const button = (
    <Button
      icon="rotate-right"
      label={label}
      isCompact={isInHeader}
      onPress={() => startSession({ mode: 'allFolders', questions })}
    />
  );
  return isInHeader ? button : <ScreenFooter>{button}</ScreenFooter>;
}
