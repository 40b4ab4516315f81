import { SUBJECT_STYLES } from '../constants/subjectStyles';
import type { SubjectId } from '../domain/contentModels';
import { useContent } from '../hooks/useRuntime';
import { ColoredBadge } from './ui/Badge';

export function SubjectBadge({ subjectId }: { subjectId: SubjectId }) {
  const { name } = useContent().getSubject(subjectId);
  return <ColoredBadge label={name} {...SUBJECT_STYLES[subjectId]} />;
}
