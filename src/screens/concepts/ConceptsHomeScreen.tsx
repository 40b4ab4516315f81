import { Keyboard, View } from 'react-native';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SubjectGrid, type SubjectTileContent } from '../../components/SubjectGrid';
import { AppScrollView } from '../../components/ui/AppScrollView';
import { Screen, screenStyles } from '../../components/ui/Screen';
import type { Subject } from '../../domain/contentModels';
import { useIsTablet } from '../../hooks/useDeviceLayout';
import { useEdition } from '../../hooks/useLanguage';
import { useContent } from '../../hooks/useRuntime';
import { useIsIndexed } from '../../hooks/useSearchIndex';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { SearchResults } from '../search/SearchResults';
import { ConceptSearchField } from './ConceptSearchField';
import { useListedCards } from './useListedCards';

export function ConceptsHomeScreen({ route, navigation }: ScreenProps<'ConceptsHome'>) {
  const content = useContent();
  const edition = useEdition();
  const isTablet = useIsTablet();
  // Starts indexing ahead of the first search.
  useIsIndexed('questions');
  const query = route.params?.query ?? '';
  const matches = useListedCards({ query });

  function describeSubject({ id }: Subject): SubjectTileContent {
    const cards = content.listSubjectCards(id);
    const caption = t('concepts.cardCount', { count: cards.length });
    const description = isTablet
      ? content.listSubjectTopics(id).map(edition.getTopicName).join(' · ')
      : undefined;
    return { label: `${edition.getSubjectName(id)}, ${caption}`, caption, description };
  }

  function openSubject({ id }: Subject) {
    Keyboard.dismiss();
    navigation.navigate('ConceptList', { subjectId: id });
  }

  return (
    <Screen width="grid">
      <ScreenHeader
        isRoot
        title={t('tabs.ConceptsTab')}
        subtitle={t('concepts.summary', {
          concepts: t('concepts.cardCount', { count: content.cards.length }),
          subjectCount: content.subjects.length,
        })}
      />
      <View style={screenStyles.toolbar}>
        <ConceptSearchField label={t('concepts.searchAll')} query={query} />
      </View>
      {query === '' ? (
        <AppScrollView
          contentContainerStyle={screenStyles.content}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        >
          <SubjectGrid describeSubject={describeSubject} onSelect={openSubject} />
        </AppScrollView>
      ) : (
        <SearchResults cards={matches} query={query} />
      )}
    </Screen>
  );
}
