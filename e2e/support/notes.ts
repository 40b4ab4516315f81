import { expect } from '@playwright/test';
import { excludeCovered, getText, openTab, pressControl, queryRows } from './app';
import { matchPrefix, matchTemplate, t } from './language';

export function getCanvas(page) {
  return page.getByRole('img', { name: matchTemplate('notes.pageLabel') });
}

/** Resolves once the editor has loaded its page and finished sliding in. */
export async function waitForEditor(page) {
  await getCanvas(page).click({ trial: true });
}

/** Fills in and submits the open "New note" dialog. */
export async function submitNewNote(page, { title = 'Gypsum', paper, background } = {}) {
  await page.getByRole('textbox', { name: t('notes.title') }).fill(title);
  if (paper) await pressControl(page, paper, 'radio');
  if (background) await pressControl(page, background, 'radio');
  await pressControl(page, t('notes.create'));
  await waitForEditor(page);
}

export async function createNote(page, settings) {
  await openTab(page, t('tabs.NotesTab'));
  await pressControl(page, t('notes.newNote'));
  await submitNewNote(page, settings);
}

export function getNoteCard(page, title = 'Gypsum') {
  return page.getByRole('button', { name: matchPrefix(`${title}, `) });
}

export async function openNote(page, title) {
  await getNoteCard(page, title).click();
  await waitForEditor(page);
}

export async function reopenNote(page, title) {
  await pressControl(page, t('common.back'));
  await expect(page.getByTestId('note-canvas')).toHaveCount(0);
  await openNote(page, title);
}

/** Presses one control of the page settings and closes them. */
export async function changePageSetting(page, name, role = 'radio') {
  await pressControl(page, t('notes.settings'));
  await pressControl(page, name, role);
  await pressControl(page, t('notes.done'));
  await waitForEditor(page);
}

/** Inserts the first search result. `kind` is "Concepts" or "Questions". */
export async function insertBlock(page, kind, text) {
  await pressControl(page, t('notes.insert.title'));
  await pressControl(page, kind, 'radio');
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('dialog').getByRole('button', { name: text }).first().click();
  await waitForEditor(page);
}

export function getBlocks(page) {
  return page.getByTestId('note-canvas').getByTestId('note-block');
}

export function getInkPaths(page) {
  return excludeCovered(page.getByTestId('note-canvas')).getByTestId('pen-strokes').locator('path');
}

/** Strokes of one colour share a path, in which each starts with a move command. */
export function expectDrawnStrokeCount(page, expectedCount) {
  const countStrokes = () =>
    getInkPaths(page).evaluateAll(
      (paths) => paths.flatMap((path) => path.getAttribute('d').match(/M/g)).length,
    );
  return expect.poll(countStrokes).toBe(expectedCount);
}

export function waitUntilSaved(page) {
  return expect(getText(page, matchPrefix(t('notes.saved')))).toBeVisible();
}

/** Returns the stored strokes in order, each with its `points` parsed. */
export async function readStrokes(page) {
  const rows = await queryRows(page, 'SELECT * FROM strokes ORDER BY z');
  return rows.map((row) => ({ ...row, points: JSON.parse(row.points) }));
}

/** Stores a note with the ID and title `title`, and one black stroke per array in `strokePoints`. */
export async function seedNote(page, title, strokePoints) {
  await page.evaluate(
    async ([noteId, pointsJson]) => {
      const database = globalThis.cuspidDatabase;
      await database.runAsync("INSERT INTO notes VALUES (?, ?, 'lined', 'white', 0, 0, NULL)", [
        noteId,
        noteId,
      ]);
      await database.runAsync('INSERT INTO notePages VALUES (?1, ?1, 0)', [noteId]);
      await database.runAsync(
        `INSERT INTO strokes (id, pageId, tool, color, width, z, points)
         SELECT ?1 || '-' || key, ?1, 'pen', '#111827', 2, key, value
         FROM json_each(?2)`,
        [noteId, pointsJson],
      );
    },
    [title, JSON.stringify(strokePoints)],
  );
}

/** Extends the seeded note `noteId` to `pageCount` pages, each with a copy of its first strokes. */
export function seedPages(page, noteId, pageCount, strokeCount) {
  return page.evaluate(
    ([id, newPageCount, maxZ]) =>
      globalThis.cuspidDatabase.execAsync(`
        WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers LIMIT ${newPageCount})
        INSERT INTO notePages SELECT '${id}-page-' || n, '${id}', n FROM numbers;
        INSERT INTO strokes
        SELECT notePages.id || '-' || z, notePages.id, tool, color, width, z, metrics, miniaturePath, path, points
        FROM notePages JOIN strokes ON pageId = '${id}' AND z < ${maxZ}
        WHERE noteId = '${id}' AND position > 0`),
    [noteId, pageCount - 1, strokeCount],
  );
}

/** Records each `runAsync` statement from now on, and returns a function that reads the record. */
export async function recordWrites(page) {
  await page.evaluate(() => {
    const database = globalThis.cuspidDatabase;
    const runAsync = database.runAsync.bind(database);
    globalThis.recordedWrites = [];
    database.runAsync = (sql, parameters) => {
      globalThis.recordedWrites.push(sql);
      return runAsync(sql, parameters);
    };
  });
  return () => page.evaluate(() => globalThis.recordedWrites);
}

/** Makes the preview report that the app has gone to the background. */
export function sendToBackground(page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

/** Returns the points of `strokeCount` short horizontal strokes, in rows from the top of the page. */
export function buildDashes(strokeCount) {
  return Array.from({ length: strokeCount }, (_, index) => {
    const x = 20 + (index % 100) * 8;
    const y = 20 + Math.floor(index / 100) * 8;
    return [x, y, 0.5, x + 4, y, 0.5];
  });
}

/** Returns the page point of each stored stroke's first and last sample, in whole units. */
export async function readStrokeEnds(page) {
  const strokes = await readStrokes(page);
  return strokes.map(({ points }) =>
    [points.slice(0, 2), points.slice(-3, -1)].flat().map(Math.round),
  );
}

/** Returns the `#RRGGBB` colours of the pixels in the screenshot `image`, each with its count. */
export function countPixelColors(page, image) {
  return page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    const counts = {};
    for (let offset = 0; offset < data.length; offset += 4) {
      const rgb = (data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2];
      const color = `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`;
      counts[color] = (counts[color] ?? 0) + 1;
    }
    return counts;
  }, image.toString('base64'));
}
