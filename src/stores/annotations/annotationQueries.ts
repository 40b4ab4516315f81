import { queryOptions } from '@tanstack/react-query';
import { getAnnotation, listErrorMarks } from '../../database/annotationRepository';
import { buildQueryKey } from '../queryKeys';
import type { StoreContext } from '../storeContext';

/** `refId` is the ID of a concept card or a question. */
export function buildAnnotationQuery({ runQuery }: StoreContext, refId: string) {
  return queryOptions({
    queryKey: buildQueryKey('annotations', 'record', refId),
    queryFn: () => runQuery((sql) => getAnnotation(sql, refId)),
  });
}

export function buildErrorMarksQuery({ runQuery }: StoreContext) {
  return queryOptions({
    queryKey: buildQueryKey('annotations', 'errorMarks'),
    queryFn: () => runQuery(listErrorMarks),
  });
}
