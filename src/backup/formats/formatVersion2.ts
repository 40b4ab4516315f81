import type { UserTable } from '../../database/userTables';
import { count, id, localDate, timestamp } from './columnSchemas';
import { FORMAT_VERSION_1 } from './formatVersion1';
import type { TableFormat } from './tableFormat';

const { examDrafts, reviewCards, sessions } = FORMAT_VERSION_1;

export const FORMAT_VERSION_2 = {
  ...FORMAT_VERSION_1,
  sessions: {
    ...sessions,
    rowSchema: sessions.rowSchema.extend({
      currentQuestionId: id.nullable(),
      resumeOrder: count.nullable(),
    }),
  },
  reviewCards: {
    ...reviewCards,
    rowSchema: reviewCards.rowSchema.extend({
      lastReviewedDate: localDate,
      lastMissedDate: localDate.nullable(),
    }),
  },
  examDrafts: {
    ...examDrafts,
    rowSchema: examDrafts.rowSchema.extend({
      answeredAt: timestamp.nullable(),
      localDate: localDate.nullable(),
    }),
  },
} satisfies Record<UserTable, TableFormat>;
