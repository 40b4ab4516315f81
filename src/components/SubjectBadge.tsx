import { SUBJECT_STYLES } from '../constants/subjectStyles';
import type { SubjectId } from '../domain/contentModels';
import { useEdition } from '../hooks/useLanguage';
import { ColoredBadge } from './ui/Badge';

export function SubjectBadge({ subjectId }: { subjectId: SubjectId }) {
  const name = useEdition().getSubjectName(subjectId);
  return <ColoredBadge label={name} {...SUBJECT_STYLES[subjectId]} />;
}
