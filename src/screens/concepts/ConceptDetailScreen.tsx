import { ContentLanguageProvider } from '../../components/ContentLanguage';
import { useContent } from '../../hooks/useRuntime';
import { usePreviousRoute } from '../../hooks/useStackNavigation';
import type { CardFilter, ScreenProps } from '../../navigation/routes';
import { ConceptPage, type ConceptPageProps } from './ConceptPage';
import { ConceptUnavailableScreen } from './ConceptUnavailableScreen';
import { useListedCards } from './useListedCards';

/** Follows the search results of the list beneath it, which can change in a wide window. */
function ListedConceptPage({
  filter,
  siblings,
  ...props
}: ConceptPageProps & { filter: CardFilter }) {
  const listedCards = useListedCards(filter);
  return (
    <ConceptPage
      {...props}
      siblings={filter.query || siblings.length === 0 ? listedCards : siblings}
    />
  );
}

export function ConceptDetailScreen({ route }: ScreenProps<'ConceptDetail'>) {
  const { conceptId, conceptIds = [], isRecall = false, nextSessionId } = route.params;
  const content = useContent();
  const list = usePreviousRoute();
  const card = content.findCard(conceptId);
  if (!card) return <ConceptUnavailableScreen />;

  const siblings = conceptIds.flatMap((id) => content.findCard(id) ?? []);
  const pageProps = { card, siblings, isRecall, nextSessionId };
  return (
    <ContentLanguageProvider>
      {list?.name === 'ConceptList' || list?.name === 'ConceptsHome' ? (
        <ListedConceptPage {...pageProps} filter={list.params ?? {}} />
      ) : (
        <ConceptPage {...pageProps} hasCounter={siblings.length > 1} />
      )}
    </ContentLanguageProvider>
  );
}
