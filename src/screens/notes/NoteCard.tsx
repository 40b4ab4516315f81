import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { PressableCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import type { Note } from '../../domain/notes/noteModels';
import { useToday } from '../../hooks/useToday';
import { formatEditTime } from '../../localization/formatEditTime';
import { t } from '../../localization/translate';
import { NoteThumbnail } from './NoteThumbnail';

interface NoteCardProps {
  note: Note;
  width: number;
  onOpen(noteId: string): void;
  onShowOptions(note: Note): void;
}

export const NoteCard = memo(function NoteCard({
  note,
  width,
  onOpen,
  onShowOptions,
}: NoteCardProps) {
  const today = useToday();
  const editedAt = formatEditTime(note.updatedAt, today);
  return (
    <View style={{ width }}>
      <PressableCard
        label={t('notes.noteLabel', { title: note.title, editedAt })}
        onPress={() => onOpen(note.id)}
        style={styles.card}
      >
        <NoteThumbnail note={note} />
        <View style={styles.caption}>
          <AppText variant="heading" isUserText numberOfLines={2}>
            {note.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {editedAt}
          </AppText>
        </View>
      </PressableCard>
      <IconButton
        icon="ellipsis-vertical"
        label={t('notes.options', { title: note.title })}
        onPress={() => onShowOptions(note)}
        style={styles.optionsButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.sm },
  caption: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING.sm,
    paddingRight: TOUCH_TARGET - SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  optionsButton: { position: 'absolute', right: SPACING.xs, bottom: SPACING.sm },
});
