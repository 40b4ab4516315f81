import isEqual from 'lodash/isEqual';
import { useEffect, useMemo } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { Column } from '../../components/ui/Stack';
import type { ConceptCard } from '../../domain/contentModels';
import { useDebouncedQuery } from '../../hooks/useDebouncedQuery';
import { useIsWide } from '../../hooks/useDeviceLayout';
import { useContent } from '../../hooks/useRuntime';
import { useIsScreenVisible } from '../../hooks/useScreenPlacement';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { useDetailParams } from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { ConceptList } from './ConceptList';

export function ConceptListScreen({ route, navigation }: ScreenProps<'ConceptList'>) {
  const { subjectId, topic } = route.params;
  const content = useContent();
  const isWide = useIsWide();
  const isVisible = useIsScreenVisible();
  const searchIndex = useSearchIndex('cards');
  const [query, changeQuery] = useDebouncedQuery();
  const detailParams = useDetailParams('ConceptDetail');
  const selectedId = isWide ? detailParams?.conceptId : undefined;

  const { cards, scopeCardCount } = useMemo(() => {
    const isInScope = (card: ConceptCard) =>
      card.subjectId === subjectId && (topic === undefined || card.topic === topic);
    return {
      cards: searchIndex.search(query).filter(isInScope),
      scopeCardCount: content.listSubjectCards(subjectId).filter(isInScope).length,
    };
  }, [content, searchIndex, query, subjectId, topic]);

  // Previous and next of the card beside the list follow the results as the query changes.
  const siblingIds = useMemo(() => cards.map((card) => card.id), [cards]);
  const hasStaleSiblings = !isEqual(detailParams?.siblingIds, siblingIds);
  useEffect(() => {
    if (!isVisible || selectedId === undefined || !hasStaleSiblings) return;
    navigation.navigate('ConceptDetail', { conceptId: selectedId, siblingIds });
  }, [navigation, isVisible, selectedId, hasStaleSiblings, siblingIds]);

  return (
    <Screen>
      <ScreenHeader title={content.getSubject(subjectId).name} subtitle={topic} />
      <Column gap="sm" style={screenStyles.toolbar}>
        <SearchField
          label={t('concepts.searchCards', { count: scopeCardCount })}
          onChangeText={changeQuery}
        />
        {topic !== undefined && (
          <Button
            isCompact
            variant="secondary"
            icon="list"
            label={t('concepts.showAllTopics')}
            onPress={() => navigation.setParams({ topic: undefined })}
          />
        )}
      </Column>
      <ConceptList key={`${topic}/${query}`} cards={cards} query={query} selectedId={selectedId} />
    </Screen>
  );
}
