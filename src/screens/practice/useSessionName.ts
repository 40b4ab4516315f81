import type { SubjectId } from '../../domain/contentModels';
import type { SessionMode } from '../../domain/studyModels';
import { useContent } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';

export function useSessionName({
  mode,
  subjectId,
}: {
  mode: SessionMode;
  subjectId?: SubjectId | null;
}): string {
  const content = useContent();
  return mode === 'subject' && subjectId
    ? content.getSubject(subjectId).name
    : t(`practice.modes.${mode}`);
}
