import type { CardOutline } from '../../src/domain/contentModels';
import type { NoteSettings, Stroke } from '../../src/domain/notes/noteModels';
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

/** Fills the page below its block with handwriting around a graph. */
function drawPage({ random }: SampleContext): PageStroke[] {
  const strokes = drawGraph(640, 0.3 + 2 * random());
  for (let baseline = 11 * LINE_HEIGHT; baseline < 1130; baseline += LINE_HEIGHT) {
    const startX = baseline > 620 && baseline < 920 ? 430 : 64;
    const pen = pickElement([BLACK_PEN, BLACK_PEN, BLUE_PEN], random);
    const words = traceTextLine(startX, 660 + 130 * random(), baseline, random);
    strokes.push(...words.map((points) => ({ ...pen, points })));
  }
  return [...strokes, { ...HIGHLIGHTER, points: traceLine(60, 520, 380, 518) }];
}

function addBlock(context: SampleContext, noteId: string, card: CardOutline, noteIndex: number) {
  const [question] = noteIndex % 3 === 1 ? context.content.listCardQuestions(card.id) : [];
  context.tables.insertedBlocks.push({
    id: context.createId(),
    pageId: noteId,
    kind: question ? 'question' : 'concept',
    refId: (question ?? card).id,
    x: 48,
    y: 48,
    w: 744,
    h: 420,
    z: 0,
  });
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
    tables.notePages.push({ id: noteId, noteId, position: 0 });
    addBlock(context, noteId, card, noteIndex);
    drawPage(context).forEach(({ points, ...pen }, z) =>
      tables.strokes.push({
        id: createId(),
        pageId: noteId,
        ...pen,
        z,
        points: JSON.stringify(points),
      }),
    );
  }
}
