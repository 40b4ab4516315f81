import chunk from 'lodash/chunk';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppList } from '../../components/ui/AppList';
import { screenStyles } from '../../components/ui/Screen';
import { GUTTER, SPACING } from '../../constants/layout';
import type { Note } from '../../domain/notes/noteModels';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { NoteCard } from './NoteCard';

/** At the default font size; larger text needs proportionally wider cards. */
const MIN_CARD_WIDTH = 200;
const CARD_GAP = SPACING.md;

interface NoteGridProps {
  notes: readonly Note[];
  onOpen(noteId: string): void;
  onShowOptions(note: Note): void;
}

/** Lists rows instead of setting `numColumns`, which cannot change without remounting the list. */
export function NoteGrid({ notes, ...cardProps }: NoteGridProps) {
  const [measuredWidth, measureWidth] = useMeasuredWidth();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const rowWidth = (measuredWidth || windowWidth) - 2 * GUTTER + CARD_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (MIN_CARD_WIDTH * fontScale + CARD_GAP)));
  const rows = useMemo(() => chunk(notes, columnCount), [notes, columnCount]);
  return (
    <AppList
      data={rows}
      onLayout={measureWidth}
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      windowSize={5}
      contentContainerStyle={screenStyles.content}
      renderItem={({ item: rowNotes }) => (
        <View style={styles.row}>
          {rowNotes.map((note) => (
            <NoteCard
              key={note.id}
              note={note}
              width={rowWidth / columnCount - CARD_GAP}
              {...cardProps}
            />
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: CARD_GAP } });
