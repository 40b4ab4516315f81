import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagePicture } from '../../components/notes/PagePicture';
import { PAGE_WIDTH, type Note } from '../../domain/notes/noteModels';
import { PAGE_PALETTES } from '../../domain/notes/noteStyles';
import { hasCurrentThumbnail } from '../../domain/notes/noteThumbnail';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useActions, useRuntime } from '../../hooks/useRuntime';
import { useIsScreenVisible } from '../../hooks/useScreenPlacement';
import { useColors } from '../../hooks/useTheme';
import { buildCoverQuery } from '../../stores/notes/miniatureQueries';

// React's commit precedes the native mount, which the capture needs.
const MOUNT_DELAY_MS = 100;

interface CoverCaptureProps {
  note: Note;
  /** Called after success and after failure. */
  onSettled(): void;
}

function CoverCapture({ note, onSettled }: CoverCaptureProps) {
  const { captureView } = useRuntime().services;
  const { saveThumbnail } = useActions('note');
  const viewRef = useRef<View>(null);
  const { data: scene, isPending } = useDatabaseQuery(buildCoverQuery, note, 'full');

  const captureCover = useEffectEvent(() => {
    if (!scene) return onSettled();
    captureView(viewRef)
      .then((temporaryUri) => saveThumbnail(note, temporaryUri))
      .then(onSettled, onSettled);
  });

  useEffect(() => {
    if (isPending) return;
    const timeoutId = setTimeout(() => captureCover(), MOUNT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isPending]);

  const { paper, background } = note;
  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={{ backgroundColor: PAGE_PALETTES[background].page }}
    >
      <PagePicture paper={paper} background={background} scene={scene} style={styles.page} />
    </View>
  );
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
      <CoverCapture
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
  page: { width: PAGE_WIDTH / 3 },
  cover: { position: 'absolute', inset: 0 },
});
