import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import type { NoteBackground } from '../../domain/notes/noteModels';
import { PAGE_PALETTES, type PenColor } from '../../domain/notes/noteStyles';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

/** Black ink is displayed as white on black paper. */
export function getInkLabel(penColor: PenColor, background: NoteBackground): string {
  return t(`notes.penColors.${penColor === background ? 'white' : penColor}`);
}

interface InkSwatchProps {
  penColor: PenColor;
  background: NoteBackground;
  /** Keeps an ink visible on a surface of its own colour. */
  borderColor: ColorName;
}

export function InkSwatch({ penColor, background, borderColor }: InkSwatchProps) {
  const colors = useColors();
  const backgroundColor = PAGE_PALETTES[background].ink[penColor];
  return <View style={[styles.swatch, { backgroundColor, borderColor: colors[borderColor] }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 24, height: 24, borderWidth: 1, borderRadius: RADIUS.round },
});
