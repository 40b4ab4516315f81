import type { CardOutline } from '../../src/domain/contentModels';
import type { NoteSettings, Stroke } from '../../src/domain/notes/noteModels';
import { createBlockSources } from '../../src/stores/notes/blockSources';
import { pickElement, type SampleContext } from './sampleContext';
import { traceCurve, traceLine, traceTextLine } from './sampleHandwriting';

type Pen = Pick<Stroke, 'tool' | 'color' | 'width'>;
type PageStroke = Pen & { points: number[] };

const BLACK_PEN: Pen = { tool: 'pen', color: '#111827', width: 3.5 };
const BLUE_PEN: Pen = { tool: 'pen', color: '#1D46D8', width: 3.5 };
const RED_PEN: Pen = { tool: 'pen', color: '#C81E1E', width: 3.5 };
const HIGHLIGHTER: Pen = { tool: 'highlighter', color: '#FFEB7A', width: 22 };

const PAGE_STYLES: Omit<NoteSettings, 'title'>[] = [
  { paper: 'grid', background: 'cream' },
  { paper: 'lined', background: 'white' },
  { paper: 'dot', background: 'black' },
  { paper: 'plain', background: 'white' },
  { paper: 'lined', background: 'cream' },
];
const DAY_MS = 86_400_000;
const LINE_HEIGHT = 48;
const GRAPH_TOP = 900;
const LATEST_NOTE_PAGE_COUNT = 3;

function drawGraph(top: number, exponent: number): PageStroke[] {
  const curve = traceCurve(40, (fraction) => [
    100 + 260 * fraction,
    top + 210 - 180 * fraction ** exponent,
  ]);
  return [
    { ...BLACK_PEN, points: traceLine(84, top, 84, top + 230) },
    { ...BLACK_PEN, points: traceLine(84, top + 230, 380, top + 230) },
    { ...RED_PEN, points: curve },
  ];
}

/** Fills the page from `top` down with handwriting around a graph. */
function drawPage({ random }: SampleContext, top: number): PageStroke[] {
  const strokes = drawGraph(GRAPH_TOP, 0.3 + 2 * random());
  for (let baseline = top + LINE_HEIGHT; baseline < 1130; baseline += LINE_HEIGHT) {
    const startX = baseline > GRAPH_TOP - 20 ? 430 : 64;
    const pen = pickElement([BLACK_PEN, BLACK_PEN, BLUE_PEN], random);
    const words = traceTextLine(startX, 660 + 130 * random(), baseline, random);
    strokes.push(...words.map((points) => ({ ...pen, points })));
  }
  const markY = top + LINE_HEIGHT - 8;
  return [...strokes, { ...HIGHLIGHTER, points: traceLine(60, markY, 380, markY - 2) }];
}

/** Returns the bottom edge of the block, or 0 if it would leave no room for handwriting. */
function addBlock(context: SampleContext, pageId: string, card: CardOutline, noteIndex: number) {
  const [question] = noteIndex % 3 === 1 ? context.content.listCardQuestions(card.id) : [];
  const reference = {
    kind: question ? 'question' : 'concept',
    refId: (question ?? card).id,
  } as const;
  const [source] = createBlockSources(context.content, 'en', [reference]);
  if (!source || source.drawing.height > GRAPH_TOP - 3 * LINE_HEIGHT) return 0;
  const { width: w, height: h } = source.drawing;
  const drawing = JSON.stringify(source.drawing);
  context.tables.insertedBlocks.push({
    ...reference,
    id: context.createId(),
    pageId,
    x: 48,
    y: 48,
    w,
    h,
    z: 0,
    drawing,
  });
  return 48 + h;
}

function addPage(
  context: SampleContext,
  noteId: string,
  position: number,
  card: CardOutline,
  noteIndex: number,
) {
  const { tables, createId } = context;
  const pageId = createId();
  tables.notePages.push({ id: pageId, noteId, position });
  const top = position === 0 ? addBlock(context, pageId, card, noteIndex) : 0;
  drawPage(context, top + LINE_HEIGHT / 2).forEach(({ points, ...pen }, z) =>
    tables.strokes.push({ id: createId(), pageId, ...pen, z, points: JSON.stringify(points) }),
  );
  tables.tapes.push({ id: createId(), pageId, x: 430, y: GRAPH_TOP + 80, w: 150, h: 44, z: 0 });
}

export function addNotes(context: SampleContext): void {
  const { content, size, tables, now, random, createId } = context;
  const cards = content.cards
    .map(content.editions.en.getCard)
    .filter(({ title }) => title.length <= 40);
  for (let noteIndex = 0; noteIndex < size.noteCount; noteIndex += 1) {
    const noteId = createId();
    const card = pickElement(cards, random);
    const updatedAt =
      now - Math.floor(((noteIndex + 0.1) / size.noteCount) * size.dayCount * DAY_MS);
    tables.notes.push({
      id: noteId,
      title: card.title,
      ...PAGE_STYLES[noteIndex % PAGE_STYLES.length],
      createdAt: updatedAt - 600_000,
      updatedAt,
      thumbnailPath: null,
    });
    const pageCount = noteIndex === 0 ? LATEST_NOTE_PAGE_COUNT : 1;
    for (let position = 0; position < pageCount; position += 1) {
      addPage(context, noteId, position, card, noteIndex);
    }
  }
}
