import { createStore } from 'zustand/vanilla';
import {
  upsertCardStatus,
  upsertReadStatus,
  upsertSavedFlag,
} from '../../database/concepts/cardStateRepository';
import { recordRecall } from '../../database/concepts/recallRepository';
import {
  getCardStatus,
  getStatusAfterRecall,
  type CardStatus,
} from '../../domain/concepts/cardStates';
import { toLocalDate } from '../../domain/localDate';
import type { StoreContext } from '../storeContext';
import { updateCachedQuery } from '../updateCachedQuery';
import { buildCardStatesQuery } from './cardQueries';

interface CardState {
  /** Makes an unread card read, and leaves a known card known. */
  markCardRead(conceptId: string): void;
  setCardStatus(conceptId: string, status: CardStatus): void;
  setCardSaved(conceptId: string, isSaved: boolean): void;
  /** Schedules the card's next recall. `correct` is true for "Got it" and false for "Again". */
  gradeRecall(conceptId: string, correct: boolean): void;
}

export function createCardStore(context: StoreContext) {
  const { services, queryClient, saveChanges } = context;
  const statesQuery = buildCardStatesQuery(context);

  function cacheStatus(conceptId: string, status: CardStatus) {
    updateCachedQuery(queryClient, statesQuery, (states) => ({
      ...states,
      statuses: { ...states.statuses, [conceptId]: status },
    }));
  }

  return createStore<CardState>()(() => ({
    markCardRead(conceptId) {
      const states = queryClient.getQueryData(statesQuery.queryKey);
      if (states && getCardStatus(states, conceptId) !== 'unread') return;
      const changedAt = services.getTime();
      cacheStatus(conceptId, 'read');
      void saveChanges((sql) => upsertReadStatus(sql, conceptId, changedAt), ['cards'], conceptId);
    },

    setCardStatus(conceptId, status) {
      const row = { conceptId, status, changedAt: services.getTime() };
      cacheStatus(conceptId, status);
      void saveChanges((sql) => upsertCardStatus(sql, row), ['cards'], conceptId);
    },

    setCardSaved(conceptId, isSaved) {
      const row = { conceptId, isSaved, changedAt: services.getTime() };
      updateCachedQuery(queryClient, statesQuery, (states) => ({
        ...states,
        savedFlags: { ...states.savedFlags, [conceptId]: isSaved },
      }));
      void saveChanges((sql) => upsertSavedFlag(sql, row), ['cards'], conceptId);
    },

    gradeRecall(conceptId, correct) {
      const answeredAt = services.getTime();
      const localDate = toLocalDate(answeredAt);
      const recall = { id: services.createId(), conceptId, correct, answeredAt, localDate };
      cacheStatus(conceptId, getStatusAfterRecall(correct));
      void saveChanges((sql) => recordRecall(sql, recall), ['cards'], conceptId);
    },
  }));
}
