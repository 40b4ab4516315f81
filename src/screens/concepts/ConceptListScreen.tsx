import { ScreenHeader } from '../../components/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { useContent } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { ConceptList } from './ConceptList';
import { ConceptSearchField } from './ConceptSearchField';
import { isInScope, useListedCards } from './useListedCards';

export function ConceptListScreen({ route, navigation }: ScreenProps<'ConceptList'>) {
  const { subjectId, topic, query = '' } = route.params;
  const content = useContent();
  const cards = useListedCards(route.params);
  const scopeCards = content
    .listSubjectCards(subjectId)
    .filter((card) => isInScope(card, route.params));

  return (
    <Screen>
      <ScreenHeader title={content.getSubject(subjectId).name} subtitle={topic} />
      <Column gap="sm" style={screenStyles.toolbar}>
        <ConceptSearchField
          label={t('concepts.searchCards', { count: scopeCards.length })}
          query={query}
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
      <ConceptList key={`${topic}/${query}`} cards={cards} query={query} />
    </Screen>
  );
}
