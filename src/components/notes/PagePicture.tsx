import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { PAGE_HEIGHT, PAGE_WIDTH, type PaperSettings } from '../../domain/notes/noteModels';
import { describePage, type PageScene } from '../../domain/notes/pageDescription';
import { SvgNodes } from './SvgNodes';

interface PagePictureProps extends PaperSettings {
  /** Undefined shows the blank paper. */
  scene: PageScene | undefined;
  /** Must give it a width. */
  style: StyleProp<ViewStyle>;
}

/** A whole page that takes no input. The adjacent text labels it. */
export const PagePicture = memo(function PagePicture({
  scene,
  style,
  ...settings
}: PagePictureProps) {
  return (
    <View testID="page-picture" aria-hidden style={[styles.page, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <SvgNodes nodes={describePage(settings, scene)} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  page: { aspectRatio: PAGE_WIDTH / PAGE_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
});
