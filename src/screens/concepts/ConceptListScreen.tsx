import { ScreenHeader } from '../../components/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { useEdition } from '../../hooks/useLanguage';
import { useContent } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { SearchResults } from '../search/SearchResults';
import { ConceptSearchField } from './ConceptSearchField';
import { TopicBrowser } from './topics/TopicBrowser';
import { isInScope, useListedCards } from './useListedCards';

export function ConceptListScreen({ route, navigation }: ScreenProps<'ConceptList'>) {
  const { subjectId, topicId, query = '', category = 'all' } = route.params;
  const content = useContent();
  const edition = useEdition();
  const cards = useListedCards(route.params);
  const scopeCards = content
    .listSubjectCards(subjectId)
    .filter((card) => isInScope(card, route.params));

  return (
    <Screen>
      <ScreenHeader
        title={edition.getSubjectName(subjectId)}
        subtitle={topicId && edition.getTopicName({ id: topicId, subjectId })}
      />
      <Column gap="sm" style={screenStyles.toolbar}>
        <ConceptSearchField
          label={t('concepts.searchCards', { count: scopeCards.length })}
          query={query}
        />
        {topicId !== undefined && (
          <Button
            isCompact
            variant="secondary"
            icon="list"
            label={t('concepts.showAllTopics')}
            onPress={() => navigation.setParams({ topicId: undefined })}
          />
        )}
      </Column>
      {query === '' ? (
        <TopicBrowser
          key={topicId}
          cards={scopeCards}
          category={category}
          onSelectCategory={(value) => navigation.setParams({ category: value })}
        />
      ) : (
        <SearchResults key={topicId} cards={cards} query={query} subjectId={subjectId} />
      )}
    </Screen>
  );
}
