import { drawVersion1Block } from '../../content/notes/version1Blocks';
import { writeDerivedData } from '../../database/notes/noteChangeRepository';
import {
  listBlocks,
  listMiniatureInk,
  listStrokes,
  listTapes,
} from '../../database/notes/notePageRepository';
import type { Stroke } from '../../domain/notes/noteModels';
import { createScene, type PageScene } from '../../domain/notes/pageDescription';
import { applyEdit, EMPTY_ELEMENTS, type PageElements } from '../../domain/notes/pageElements';
import type { SqlConnection } from '../../services/services';
import type { StoreContext } from '../storeContext';

/** Reads pages from the database. What a first read has to calculate is stored for the next. */
export function createPageReader({ runQuery, saveChanges }: StoreContext) {
  async function readBlocksAndTapes(
    sql: SqlConnection,
    pageId: string,
    derivedStrokes: Stroke[] = [],
  ) {
    const storedBlocks = await listBlocks(sql, pageId);
    const blocks = storedBlocks.map((block) => ({
      ...block,
      drawing: block.drawing ?? drawVersion1Block(block),
    }));
    const upgradedBlocks = blocks.filter((_block, index) => !storedBlocks[index]?.drawing);
    if (derivedStrokes.length > 0 || upgradedBlocks.length > 0) {
      // This is no edit, so the note keeps its `updatedAt`.
      void saveChanges((writer) => writeDerivedData(writer, derivedStrokes, upgradedBlocks));
    }
    return { blocks, tapes: await listTapes(sql, pageId) };
  }

  async function readElements(sql: SqlConnection, pageId: string): Promise<PageElements> {
    const { strokes, derivedStrokes } = await listStrokes(sql, pageId);
    const { blocks, tapes } = await readBlocksAndTapes(sql, pageId, derivedStrokes);
    return applyEdit(EMPTY_ELEMENTS, { added: { strokes, blocks, tapes } });
  }

  async function readMiniature(sql: SqlConnection, pageId: string): Promise<PageScene> {
    const inkPaths = await listMiniatureInk(sql, pageId);
    if (!inkPaths) return createScene(await readElements(sql, pageId), 'miniature');
    return { detail: 'miniature', inkPaths, ...(await readBlocksAndTapes(sql, pageId)) };
  }

  return {
    readElements: (pageId: string) => runQuery((sql) => readElements(sql, pageId)),
    readMiniature: (pageId: string) => runQuery((sql) => readMiniature(sql, pageId)),
  };
}
