import { Badge } from '../../components/ui/Badge';
import { isOftenExamined, type CardOutline } from '../../domain/contentModels';
import { t } from '../../localization/translate';

/** Renders nothing for a card that is not often examined. */
export function OftenExaminedBadge({ card }: { card: CardOutline }) {
  if (!isOftenExamined(card)) return null;
  return <Badge tone="wrong" icon="fire" label={t('concepts.oftenExamined')} />;
}
