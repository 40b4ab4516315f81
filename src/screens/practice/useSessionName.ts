import type { SubjectId } from '../../domain/contentModels';
import type { SessionMode } from '../../domain/studyModels';
import { useEdition } from '../../hooks/useLanguage';
import { t } from '../../localization/translate';

export function useSessionName({
  mode,
  subjectId,
}: {
  mode: SessionMode;
  subjectId?: SubjectId | null;
}): string {
  const edition = useEdition();
  return mode === 'subject' && subjectId
    ? edition.getSubjectName(subjectId)
    : t(`practice.modes.${mode}`);
}
