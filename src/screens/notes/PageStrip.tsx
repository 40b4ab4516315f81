import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PagePicture } from '../../components/notes/PagePicture';
import { AppList, type AppListHandle } from '../../components/ui/AppList';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import type { PaperSettings } from '../../domain/notes/noteModels';
import { createScene } from '../../domain/notes/pageDescription';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { buildPageMiniatureQuery } from '../../stores/notes/miniatureQueries';
import { selectPageIndex } from '../../stores/notes/notebookState';
import type { NotebookStore } from '../../stores/notes/notebookStore';
import { useSettledValue } from './useSettledValue';

// In dp.
const STRIP_WIDTH = 124;
const PICTURE_WIDTH = 92;
const CELL_HEIGHT = 168;

/** A miniature is redrawn in a pause, and not between two strokes of a word. */
const REDRAW_DELAY_MS = 700;

function useMiniature(notebook: NotebookStore, pageId: string) {
  const elements = useStore(notebook, (state) => state.loadedPages.get(pageId));
  const settledElements = useSettledValue(elements, REDRAW_DELAY_MS);
  const storedScene = useDatabaseQuery(
    buildPageMiniatureQuery,
    notebook,
    pageId,
    elements !== undefined,
  ).data;
  const loadedScene = useMemo(
    () => settledElements && createScene(settledElements, 'miniature'),
    [settledElements],
  );
  return loadedScene ?? storedScene;
}

function PageMiniature({
  notebook,
  pageId,
  ...settings
}: PaperSettings & { notebook: NotebookStore; pageId: string }) {
  const styles = useStyles();
  return (
    <PagePicture {...settings} scene={useMiniature(notebook, pageId)} style={styles.picture} />
  );
}

interface PageCellProps extends PaperSettings {
  notebook: NotebookStore;
  pageId: string;
  pageNumber: number;
  onShowOptions(): void;
}

const PageCell = memo(function PageCell({
  pageNumber,
  onShowOptions,
  ...miniatureProps
}: PageCellProps) {
  const styles = useStyles();
  const { notebook, pageId } = miniatureProps;
  const isCurrent = useStore(notebook, (state) => state.pageId === pageId);
  return (
    <View style={styles.cell}>
      <SpringPressable
        role="radio"
        aria-checked={isCurrent}
        label={t('notes.pages.page', { number: pageNumber })}
        onPress={() => notebook.getState().openPage(pageId)}
      >
        <View style={[styles.outline, isCurrent && styles.currentOutline]}>
          <PageMiniature {...miniatureProps} />
        </View>
        <AppText variant="captionBold" isCentered maxFontSizeMultiplier={1.3}>
          {pageNumber}
        </AppText>
      </SpringPressable>
      {isCurrent && (
        <IconButton
          icon="ellipsis"
          variant="primary"
          label={t('notes.pages.options', { number: pageNumber })}
          onPress={onShowOptions}
          style={styles.optionsButton}
        />
      )}
    </View>
  );
});

function getCellLayout(_pageIds: unknown, index: number) {
  return { index, length: CELL_HEIGHT, offset: index * CELL_HEIGHT };
}

interface PageStripProps extends PaperSettings {
  notebook: NotebookStore;
  onAddPage(): void;
  onShowOptions(): void;
}

/** Reads only the pages that are in view, and of those only their miniatures. */
export const PageStrip = memo(function PageStrip({ onAddPage, ...cellProps }: PageStripProps) {
  const styles = useStyles();
  const colors = useColors();
  const list = useRef<AppListHandle>(null);
  const pageIds = useStore(cellProps.notebook, (state) => state.pageIds);
  const pageIndex = useStore(cellProps.notebook, selectPageIndex);
  // The current page is read and drawn first; the miniatures would compete with it.
  const isPageLoaded = useStore(cellProps.notebook, (state) => state.loadedPages.size > 0);
  const isListShown = useSettledValue(isPageLoaded, 0);
  const [contentHeight, setContentHeight] = useState(0);

  // A list cannot scroll to a new page before its content has grown.
  useEffect(() => {
    if (pageIndex < 0 || contentHeight === 0) return;
    list.current?.scrollToIndex({ index: pageIndex, viewPosition: 0.5, animated: false });
  }, [pageIndex, contentHeight]);

  return (
    <View style={styles.strip}>
      <View role="radiogroup" aria-label={t('notes.pages.title')} style={styles.pages}>
        {isListShown && (
          <AppList
            ref={list}
            data={pageIds}
            keyExtractor={(pageId) => pageId}
            getItemLayout={getCellLayout}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            initialNumToRender={1}
            maxToRenderPerBatch={1}
            windowSize={2}
            showsVerticalScrollIndicator={false}
            renderItem={({ item, index }) => (
              <PageCell {...cellProps} pageId={item} pageNumber={index + 1} />
            )}
          />
        )}
      </View>
      <SpringPressable label={t('notes.pages.add')} onPress={onAddPage} style={styles.addButton}>
        <Icon name="plus" color={colors.onPrimaryContainer} size={14} />
        <AppText variant="smallBold" color="onPrimaryContainer" maxFontSizeMultiplier={1.3}>
          {t('notes.pages.addShort')}
        </AppText>
      </SpringPressable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  strip: {
    width: STRIP_WIDTH,
    marginLeft: GUTTER,
    marginVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  pages: { flex: 1 },
  cell: { height: CELL_HEIGHT, alignItems: 'center', paddingTop: SPACING.sm },
  outline: { borderWidth: 3, borderColor: 'transparent', borderRadius: SPACING.sm + 3 },
  currentOutline: { borderColor: colors.accent },
  picture: {
    width: PICTURE_WIDTH,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: SPACING.sm,
  },
  optionsButton: {
    position: 'absolute',
    right: 2,
    bottom: SPACING.xs,
    borderWidth: 5,
    borderColor: colors.surface,
  },
  addButton: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    margin: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
}));
