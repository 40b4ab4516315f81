import type { ContentIndex } from '../content/contentIndex';
import type { Database, DatabaseTask } from '../database/connection';
import type { Services } from '../services/services';

/** What every store factory receives. */
export interface StoreContext {
  services: Services;
  content: ContentIndex;
  read: Database['read'];
  /** Queues `task` as one transaction. See `WriteState.enqueueWrite` for failure handling. */
  save(task: DatabaseTask<unknown>): Promise<void>;
}
