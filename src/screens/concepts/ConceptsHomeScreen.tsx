import uniq from 'lodash/uniq';
import { useMemo } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SubjectGrid, type SubjectTileContent } from '../../components/SubjectGrid';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import type { Subject } from '../../domain/contentModels';
import { useDebouncedQuery } from '../../hooks/useDebouncedQuery';
import { useIsTablet } from '../../hooks/useDeviceLayout';
import { useContent } from '../../hooks/useRuntime';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { ConceptList } from './ConceptList';

export function ConceptsHomeScreen({ navigation }: ScreenProps<'ConceptsHome'>) {
  const content = useContent();
  const isTablet = useIsTablet();
  const searchIndex = useSearchIndex('cards');
  const [query, changeQuery] = useDebouncedQuery();
  const matches = useMemo(() => searchIndex.search(query), [searchIndex, query]);

  function describeSubject({ id, name }: Subject): SubjectTileContent {
    const cards = content.listSubjectCards(id);
    const caption = t('concepts.cardCount', { count: cards.length });
    const description = isTablet ? uniq(cards.map((card) => card.topic)).join(' · ') : undefined;
    return { label: `${name}, ${caption}`, caption, description };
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
        <SearchField label={t('concepts.searchAll')} onChangeText={changeQuery} />
      </View>
      {query === '' ? (
        <ScrollView
          contentContainerStyle={screenStyles.content}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        >
          <SubjectGrid describeSubject={describeSubject} onSelect={openSubject} />
        </ScrollView>
      ) : (
        <ConceptList key={query} cards={matches} query={query} hasSubjectBadges />
      )}
    </Screen>
  );
}
