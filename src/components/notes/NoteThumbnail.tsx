import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { PAGE_PALETTES } from '../../domain/notes/noteStyles';
import { PAGE_HEIGHT, PAGE_WIDTH, type Note } from '../../domain/notes/noteModels';
import { useActions, useRuntime } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';
import { PaperPattern } from './PaperPattern';

export const THUMBNAIL_PATTERN_EMPHASIS = 2;

/** Shows the note's blank paper until it has a thumbnail. The adjacent title labels it. */
export function NoteThumbnail({ note, style }: { note: Note; style: StyleProp<ViewStyle> }) {
  const { thumbnailStorage } = useRuntime().services;
  const { discardThumbnail } = useActions('note');
  const colors = useColors();
  const { id, paper, background, thumbnailPath } = note;
  const pageStyle = { backgroundColor: PAGE_PALETTES[background].page, borderColor: colors.border };
  return (
    <View aria-hidden style={[styles.page, pageStyle, style]}>
      {thumbnailPath === null ? (
        <Svg width="100%" height="100%" viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`}>
          <PaperPattern
            paper={paper}
            background={background}
            emphasis={THUMBNAIL_PATTERN_EMPHASIS}
          />
        </Svg>
      ) : (
        <Image
          testID="note-thumbnail"
          source={{ uri: thumbnailStorage.getUri(thumbnailPath) }}
          onError={() => discardThumbnail(id, thumbnailPath)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { aspectRatio: PAGE_WIDTH / PAGE_HEIGHT, borderWidth: 1, overflow: 'hidden' },
});
