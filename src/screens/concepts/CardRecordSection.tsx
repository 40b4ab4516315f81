import { AnnotationControls } from '../../components/annotation/AnnotationControls';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { CARD_STATUSES, EMPTY_CARD_STATES, getCardStatus } from '../../domain/concepts/cardStates';
import { useCardStates } from '../../hooks/useCardStates';
import { useActions } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { ConceptSection } from './ConceptSection';

/** The user's own records of a card: its status, memo and mark. */
export function CardRecordSection({ conceptId }: { conceptId: string }) {
  const { data: states = EMPTY_CARD_STATES } = useCardStates();
  const { setCardStatus } = useActions('card');
  return (
    <ConceptSection icon="user-pen" title={t('cardStatus.heading')}>
      <SegmentedControl
        label={t('cardStatus.label')}
        values={CARD_STATUSES}
        selectedValue={getCardStatus(states, conceptId)}
        getLabel={(status) => t(`cardStatus.${status}`)}
        onSelect={(status) => setCardStatus(conceptId, status)}
      />
      <AnnotationControls refId={conceptId} />
    </ConceptSection>
  );
}
