import { createStore } from 'zustand/vanilla';
import {
  discardDisplacedMemos,
  upsertErrorMark,
  upsertMemo,
} from '../../database/annotationRepository';
import type { Annotation } from '../../domain/annotations';
import type { StoreContext } from '../storeContext';
import { updateCachedQuery } from '../updateCachedQuery';
import { buildAnnotationQuery, buildErrorMarksQuery } from './annotationQueries';

/** `refId` is the ID of a concept card or a question. */
interface AnnotationState {
  /** `memo` must satisfy `isMemoWithinLimit`. A blank one clears the memo. */
  setMemo(refId: string, memo: string): void;
  discardDisplacedMemos(refId: string): void;
  setErrorMark(refId: string, isMarked: boolean): void;
}

export function createAnnotationStore(context: StoreContext) {
  const { services, queryClient, saveChanges } = context;

  function cacheAnnotation(refId: string, changes: Partial<Annotation>) {
    updateCachedQuery(queryClient, buildAnnotationQuery(context, refId), (annotation) => ({
      ...annotation,
      ...changes,
    }));
  }

  return createStore<AnnotationState>()(() => ({
    setMemo(refId, memo) {
      const row = { refId, text: memo.trim(), changedAt: services.getTime() };
      cacheAnnotation(refId, { memo: row.text });
      void saveChanges((sql) => upsertMemo(sql, row), ['annotations'], refId);
    },

    discardDisplacedMemos(refId) {
      cacheAnnotation(refId, { displacedMemos: [] });
      void saveChanges((sql) => discardDisplacedMemos(sql, refId), ['annotations'], refId);
    },

    setErrorMark(refId, isMarked) {
      const row = { refId, isMarked, changedAt: services.getTime() };
      cacheAnnotation(refId, { isMarked });
      if (!isMarked) {
        updateCachedQuery(queryClient, buildErrorMarksQuery(context), (marks) =>
          marks.filter((mark) => mark.refId !== refId),
        );
      }
      void saveChanges((sql) => upsertErrorMark(sql, row), ['annotations'], refId);
    },
  }));
}
