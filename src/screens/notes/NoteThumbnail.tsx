import { Image, View } from 'react-native';
import { PagePicture } from '../../components/notes/PagePicture';
import { SPACING } from '../../constants/layout';
import { PAGE_HEIGHT, PAGE_WIDTH, type Note } from '../../domain/notes/noteModels';
import { useActions, useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../hooks/useTheme';

/** Shows the note's blank paper until it has a thumbnail. The adjacent title labels it. */
export function NoteThumbnail({ note }: { note: Note }) {
  const styles = useStyles();
  const { thumbnailStorage } = useRuntime().services;
  const { discardThumbnail } = useActions('note');
  const { id, paper, background, thumbnailPath } = note;
  return (
    <View aria-hidden style={styles.frame}>
      {thumbnailPath === null ? (
        <PagePicture paper={paper} background={background} scene={undefined} style={styles.page} />
      ) : (
        <Image
          testID="note-thumbnail"
          source={{ uri: thumbnailStorage.getUri(thumbnailPath) }}
          onError={() => discardThumbnail(id, thumbnailPath)}
          style={styles.page}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: SPACING.md,
    overflow: 'hidden',
  },
  page: { width: '100%', aspectRatio: PAGE_WIDTH / PAGE_HEIGHT },
}));
