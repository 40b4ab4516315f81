import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { THUMBNAIL_PATTERN_EMPHASIS } from '../../components/notes/NoteThumbnail';
import { PaperPattern } from '../../components/notes/PaperPattern';
import { PAGE_PALETTES } from '../../domain/notes/noteStyles';
import { PAGE_HEIGHT, PAGE_WIDTH, type Note, type StrokeTool } from '../../domain/notes/noteModels';
import { hasCurrentThumbnail } from '../../domain/notes/noteThumbnail';
import type { PageElements } from '../../domain/notes/pageElements';
import { WHOLE_PAGE } from '../../domain/notes/pageViewport';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useActions, useRuntime } from '../../hooks/useRuntime';
import { useIsScreenVisible } from '../../hooks/useScreenPlacement';
import { useColors } from '../../hooks/useTheme';
import { BlockLayer } from './BlockLayer';
import { PageSvg, type PageSvgFrame } from './PageSvg';
import { MergedBatchPaths } from './StrokePaths';
import { usePageStore } from './usePageStore';
import { useIncrementalBatches } from './useIncrementalBatches';

const SCALE = 1 / 3;
const TRANSFORM = { x: 0, y: 0, scale: SCALE };
const FRAME = { region: WHOLE_PAGE, left: 0, top: 0, scale: SCALE };
// React's commit precedes the native mount, which the capture needs.
const MOUNT_DELAY_MS = 100;

interface CaptureProps {
  note: Note;
  /** Called after success and after failure. */
  onSettled(): void;
}

function PageCapture({ note, elements, onSettled }: CaptureProps & { elements: PageElements }) {
  const { captureView } = useRuntime().services;
  const { saveThumbnail } = useActions('note');
  const viewRef = useRef<View>(null);
  const { mountedBatches, isComplete } = useIncrementalBatches(elements.batches);
  const palette = PAGE_PALETTES[note.background];

  const capturePage = useEffectEvent(() => {
    captureView(viewRef)
      .then((temporaryUri) => saveThumbnail(note, temporaryUri))
      .then(onSettled, onSettled);
  });

  useEffect(() => {
    if (!isComplete) return;
    const timeoutId = setTimeout(() => capturePage(), MOUNT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isComplete]);

  const renderStrokes = (tool: StrokeTool, frame: PageSvgFrame) => (
    <PageSvg frame={frame}>
      {mountedBatches.map((batch) => (
        <MergedBatchPaths key={batch.key} batch={batch} tool={tool} palette={palette} />
      ))}
    </PageSvg>
  );

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[styles.page, { backgroundColor: palette.page }, !isComplete && styles.hidden]}
    >
      <PageSvg frame={FRAME}>
        <PaperPattern
          paper={note.paper}
          background={note.background}
          emphasis={THUMBNAIL_PATTERN_EMPHASIS}
        />
      </PageSvg>
      {renderStrokes('highlighter', FRAME)}
      <BlockLayer
        blocks={elements.blocks}
        transform={TRANSFORM}
        palette={palette}
        renderHighlights={(frame) => renderStrokes('highlighter', frame)}
      />
      {renderStrokes('pen', FRAME)}
    </View>
  );
}

function NoteCapture({ note, onSettled }: CaptureProps) {
  const page = usePageStore(note.id);
  const elements = useStore(page, (state) => state.elements);
  const skipNote = useEffectEvent(onSettled);
  useEffect(() => {
    page
      .getState()
      .loadContent()
      .catch(() => skipNote());
  }, [page]);
  return elements && <PageCapture note={note} elements={elements} onSettled={onSettled} />;
}

function getVersionKey({ id, updatedAt }: Note): string {
  return `${id} ${updatedAt}`;
}

/**
 * Captures the missing and outdated thumbnails one at a time, behind the notes list. Doing so here
 * instead of in the editor covers every way of leaving it, as well as a restored backup.
 */
export function ThumbnailRenderer({ notes }: { notes: readonly Note[] }) {
  const colors = useColors();
  const isVisible = useIsScreenVisible();
  // iOS does not render an app in the background, and a blank capture would count as current.
  const isForeground = useIsForeground();
  // One attempt per version, so that a full disk does not cause an endless loop.
  const [attemptedKeys, setAttemptedKeys] = useState<ReadonlySet<string>>(new Set());
  const note = notes.find(
    (other) => !hasCurrentThumbnail(other) && !attemptedKeys.has(getVersionKey(other)),
  );
  if (!isVisible || !isForeground || !note) return null;

  const versionKey = getVersionKey(note);
  return (
    <View aria-hidden style={styles.container}>
      <NoteCapture
        key={versionKey}
        note={note}
        onSettled={() => setAttemptedKeys((keys) => new Set(keys).add(versionKey))}
      />
      <View style={[styles.cover, { backgroundColor: colors.background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  page: { width: PAGE_WIDTH * SCALE, height: PAGE_HEIGHT * SCALE, overflow: 'hidden' },
  hidden: { display: 'none' },
  cover: { position: 'absolute', inset: 0 },
});
