import { buildCardStatesQuery } from '../stores/concepts/cardQueries';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useCardStates() {
  return useDatabaseQuery(buildCardStatesQuery);
}
