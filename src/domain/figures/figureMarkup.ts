import { getPinText, type Figure, type FigureAnnotation, type FigureLabel } from './figureModels';

/** The same in both themes, because the drawings are made for a white background. */
export const FIGURE_COLORS = {
  background: '#FFFFFF',
  outline: '#2D2270',
  text: '#111827',
  pin: '#FFD93D',
};

export const PIN_RADIUS = 19;
const FONT_SIZE = 22;
/** From the centre of a pin to the baseline of its text. */
const PIN_BASELINE_OFFSET = 8;

/** react-native-svg does not decode entities, but it and browsers both read CDATA sections. */
function formatCharacterData(text: string): string {
  return `<![CDATA[${text.replaceAll(']]>', ']]]]><![CDATA[>')}]]>`;
}

function formatText({ text, x, y, anchor }: FigureAnnotation, fontFamily: string): string {
  const font = `font-family='${fontFamily}' font-size='${FONT_SIZE}' fill='${FIGURE_COLORS.text}'`;
  const position = `x='${x}' y='${y}' text-anchor='${anchor ?? 'middle'}'`;
  return `<text ${position} ${font}>${formatCharacterData(text)}</text>`;
}

function formatLeaderLine({ x, y, pinX, pinY }: FigureLabel): string {
  if (pinX === undefined) return '';
  return (
    `<path d='M${x} ${y}L${pinX} ${pinY}' stroke='${FIGURE_COLORS.text}' stroke-width='2'/>` +
    `<circle cx='${x}' cy='${y}' r='4.5' fill='${FIGURE_COLORS.text}'/>`
  );
}

function formatPin(label: FigureLabel, labelIndex: number, fontFamily: string): string {
  const { pinX: x = label.x, pinY: y = label.y } = label;
  const paint = `fill='${FIGURE_COLORS.pin}' stroke='${FIGURE_COLORS.outline}' stroke-width='2'`;
  const text = getPinText(label, labelIndex);
  return (
    `<circle cx='${x}' cy='${y}' r='${PIN_RADIUS}' ${paint}/>` +
    formatText({ text, x, y: y + PIN_BASELINE_OFFSET }, fontFamily)
  );
}

/** Returns the drawing, its annotations and its pins, without a background or a legend. */
export function formatFigureElements(
  { drawing, annotations, labels }: Figure,
  fontFamily: string,
): string {
  return [
    `<g fill='none' stroke='${FIGURE_COLORS.outline}' stroke-width='3.5' stroke-linejoin='round' stroke-linecap='round'>`,
    ...drawing,
    '</g>',
    ...annotations.map((annotation) => formatText(annotation, fontFamily)),
    ...labels.map(formatLeaderLine),
    ...labels.map((label, index) => formatPin(label, index, fontFamily)),
  ].join('');
}

/** Returns an `<svg>` element that has a view box and no size, so it fills its container. */
export function formatFigureSvg(figure: Figure, fontFamily = 'sans-serif'): string {
  const { width, height } = figure;
  return [
    `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 ${width} ${height}'>`,
    `<rect width='${width}' height='${height}' fill='${FIGURE_COLORS.background}'/>`,
    formatFigureElements(figure, fontFamily),
    '</svg>',
  ].join('');
}
