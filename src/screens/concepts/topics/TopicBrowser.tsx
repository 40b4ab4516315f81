import { LoadingState } from '../../../components/LoadingState';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { CARD_CATEGORIES, type CardCategory } from '../../../domain/concepts/cardCategories';
import type { CardOutline } from '../../../domain/contentModels';
import { ATLAS_SUBJECT_ID } from '../../../domain/figures/atlas';
import { useCardStates } from '../../../hooks/useCardStates';
import { t } from '../../../localization/translate';
import { AtlasLink } from '../atlas/AtlasLink';
import { TopicList } from './TopicList';

interface TopicBrowserProps {
  /** Of one subject, in teaching order. */
  cards: readonly CardOutline[];
  category: CardCategory;
  onSelectCategory(category: CardCategory): void;
}

/** The filters and the topics of a subject's list while it has no search query. */
export function TopicBrowser({ cards, category, onSelectCategory }: TopicBrowserProps) {
  const statesQuery = useCardStates();
  const hasRevisedCard = cards.some((card) => card.needsCheck);
  const hasAtlasLink = category === 'all' && cards[0]?.subjectId === ATLAS_SUBJECT_ID;
  return (
    <>
      <ChipGroup
        label={t('topics.filter')}
        values={CARD_CATEGORIES.filter((value) => value !== 'needsCheck' || hasRevisedCard)}
        selectedValue={category}
        getLabel={(value) => t(`topics.categories.${value}`)}
        onSelect={onSelectCategory}
      />
      {statesQuery.data ? (
        <TopicList
          key={category}
          cards={cards}
          category={category}
          states={statesQuery.data}
          header={hasAtlasLink ? <AtlasLink /> : null}
        />
      ) : (
        <LoadingState query={statesQuery} />
      )}
    </>
  );
}
