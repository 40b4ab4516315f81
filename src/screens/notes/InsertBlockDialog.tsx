import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SubjectBadge } from '../../components/SubjectBadge';
import { AppList } from '../../components/ui/AppList';
import { AppText } from '../../components/ui/AppText';
import { PressableCard } from '../../components/ui/Card';
import { Dialog } from '../../components/ui/Dialog';
import { HighlightedText } from '../../components/ui/HighlightedText';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Column } from '../../components/ui/Stack';
import { SPACING } from '../../constants/layout';
import type { CardOutline, QuestionOutline } from '../../domain/contentModels';
import type { BlockReference } from '../../domain/notes/noteModels';
import { useDebouncedQuery } from '../../hooks/useDebouncedQuery';
import { useEdition } from '../../hooks/useLanguage';
import { useAppStore } from '../../hooks/useRuntime';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

type BlockKind = BlockReference['kind'];

const BLOCK_KINDS: readonly BlockKind[] = ['concept', 'question'];

interface ResultRowProps {
  record: CardOutline | QuestionOutline;
  query: string;
  onPress(): void;
}

function ResultRow({ record, query, onPress }: ResultRowProps) {
  const colors = useColors();
  const edition = useEdition();
  const search = useAppStore('search', (state) => state);
  const [title, snippet] =
    'conceptId' in record
      ? [
          edition.getQuestion(record).stem,
          search.questions.findSnippet(record, query, edition.language),
        ]
      : [edition.getCard(record).title, search.cards.findSnippet(record, query, edition.language)];
  return (
    <PressableCard
      label={title}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.surfaceMuted }]}
    >
      <HighlightedText variant="smallBold" text={title} query={query} />
      {snippet !== undefined && (
        <HighlightedText variant="small" color="textSecondary" text={snippet} query={query} />
      )}
      <SubjectBadge subjectId={record.subjectId} />
    </PressableCard>
  );
}

function BlockSearch({ onSelect }: { onSelect(reference: BlockReference): void }) {
  const [kind, setKind] = useState<BlockKind>('concept');
  const [query, setQuery] = useState('');
  const changeQuery = useDebouncedQuery(setQuery);
  const index = useSearchIndex(kind === 'concept' ? 'cards' : 'questions');
  const records = useMemo(() => index.search(query), [index, query]);
  return (
    <>
      <SegmentedControl
        label={t('notes.insert.kindLabel')}
        values={BLOCK_KINDS}
        selectedValue={kind}
        getLabel={(value) => t(`notes.insert.kinds.${value}`)}
        onSelect={setKind}
      />
      <SearchField
        label={t(`notes.insert.search.${kind}`)}
        color="surfaceMuted"
        onChangeText={changeQuery}
      />
      <AppList<CardOutline | QuestionOutline>
        // New results start at the top.
        key={`${kind} ${query}`}
        data={records}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        initialNumToRender={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <ResultRow
            record={item}
            query={query}
            onPress={() => onSelect({ kind, refId: item.id })}
          />
        )}
        ListEmptyComponent={
          <Column gap="xs" style={styles.emptyMessage}>
            <AppText variant="heading" isCentered>
              {t(`notes.insert.noMatch.${kind}`)}
            </AppText>
            <AppText variant="small" color="textSecondary" isCentered>
              {t('notes.insert.noMatchHint')}
            </AppText>
          </Column>
        }
      />
    </>
  );
}

interface InsertBlockDialogProps {
  /** Called after `onClose`. */
  onInsert(reference: BlockReference): void;
  onClose(): void;
}

export function InsertBlockDialog({ onInsert, onClose }: InsertBlockDialogProps) {
  function selectRecord(reference: BlockReference) {
    onClose();
    onInsert(reference);
  }
  return (
    <Dialog title={t('notes.insert.title')} onClose={onClose} isScrollable={false}>
      <BlockSearch onSelect={selectRecord} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field in position while the number of results changes.
  list: { flexGrow: 0, height: 420 },
  listContent: { gap: SPACING.sm },
  row: { gap: SPACING.xs, padding: SPACING.md },
  emptyMessage: { padding: SPACING.xl },
});
