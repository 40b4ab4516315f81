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
  /** True while a failed write makes the database older than memory, so a reload would lose state. */
  hasUnsavedChanges(): boolean;
}
