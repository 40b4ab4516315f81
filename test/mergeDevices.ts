import { USER_TABLES } from '../src/database/userTables';
import { exportBackup, mergeBackup } from './backupSteps';
import { completeSession, flushPromises, startRuntime } from './startRuntime';
import { createTestServices } from './testServices';

/** A device with its own IDs, whose clock is `clockOffsetMs` off Jest's. */
export async function createDevice(name, clockOffsetMs = 0) {
  let idCount = 0;
  const services = await createTestServices({
    createId: () => `${name}-${(idCount += 1)}`,
    getTime: () => Date.now() + clockOffsetMs,
  });
  const device = {
    services,
    runtime: await startRuntime(services),
    queryRows: services.databaseFile.queryRows,
  };
  return device;
}

export async function mergeText(device, backupText) {
  if (!(await mergeBackup(device.runtime, backupText))) {
    throw new Error(`The merge failed: ${await device.runtime.errorLog.listEntries()}`);
  }
  device.runtime = await startRuntime(device.services);
}

export async function mergeInto(target, source) {
  await mergeText(target, await exportBackup(source.runtime));
}

/** Returns every record in an order that does not depend on the order of insertion. */
export function dumpRecords({ queryRows }) {
  return Object.fromEntries(
    [...USER_TABLES, 'questionTotals', 'studyDays', 'firstAttempts'].map((table) => [
      table,
      queryRows(`SELECT * FROM ${table}`)
        .map((row) => JSON.stringify(row))
        .sort(),
    ]),
  );
}

/** Picks one of the rows of `sql` by `index`. Returns undefined when there are none. */
function pickRow({ queryRows }, sql, index = 0) {
  const rows = queryRows(sql);
  return rows[index % rows.length];
}

const getActions = (device, storeName) => device.runtime.stores[storeName].getState();
const UNFINISHED_SESSIONS = 'SELECT id FROM sessions WHERE finishedAt IS NULL';

async function changeExam(device, index, change) {
  const exam = pickRow(device, `${UNFINISHED_SESSIONS} AND mode = 'exam'`, index);
  if (!exam) return;
  await getActions(device, 'exam').loadExam(exam.id);
  change(getActions(device, 'exam'), exam.id);
}

function changeWrongItem(device, index, change) {
  const item = pickRow(device, 'SELECT * FROM wrongItems', index);
  if (item) change(getActions(device, 'wrongNote'), item);
}

function changeNote(device, index, buildSql) {
  const note = pickRow(device, 'SELECT id FROM notes', index);
  if (note) device.services.databaseFile.execute(buildSql(note.id));
}

/** What a user can do. Each takes the device and some of `questionId`, `isCorrect` and `index`. */
export const OPERATIONS = {
  answer: (device, { questionId = 'q-dm-0001', isCorrect = false }) =>
    completeSession(device.runtime, { [questionId]: isCorrect }),
  startSession: (device) =>
    getActions(device, 'session').startSession({
      mode: 'random',
      questions: device.runtime.content.questions,
    }),
  async continueSession(device, { isCorrect, index }) {
    const session = pickRow(device, `${UNFINISHED_SESSIONS} AND mode != 'exam'`, index);
    if (!session) return;
    await getActions(device, 'session').loadSession(session.id);
    const { openSessions, showQuestion, answerQuestion } = getActions(device, 'session');
    showQuestion(session.id, Object.keys(openSessions[session.id].answers).length);
    answerQuestion(session.id, Number(isCorrect));
  },
  startExam: (device) => getActions(device, 'exam').startExam('full'),
  chooseInExam: (device, { questionId = 'q-dm-0001', isCorrect, index }) =>
    changeExam(device, index, (exam, id) =>
      exam.updateDraft(id, questionId, { chosen: Number(isCorrect) }),
    ),
  submitExam: (device, { index }) => changeExam(device, index, (exam, id) => exam.submitExam(id)),
  discardExam: (device, { index }) => changeExam(device, index, (exam, id) => exam.discardExam(id)),
  toggleItem: (device, { index }) =>
    changeWrongItem(device, index, (actions, item) => actions.toggleItem(item)),
  deleteItem: (device, { index }) =>
    changeWrongItem(device, index, (actions, item) => actions.deleteItem(item)),
  deleteFolder: (device, { index }) =>
    changeWrongItem(device, index, (actions, item) => actions.deleteFolder(item.folderId)),
  toggleBookmark: (device, { questionId = 'q-dm-0001' }) =>
    getActions(device, 'bookmark').toggleBookmark(questionId),
  saveCard: (device, { isCorrect }) =>
    getActions(device, 'card').setCardSaved('c-dm-0001', isCorrect),
  recallCard: (device, { isCorrect }) =>
    getActions(device, 'card').gradeRecall('c-dm-0001', isCorrect),
  markError: (device, { isCorrect }) =>
    getActions(device, 'annotation').setErrorMark('c-dm-0001', isCorrect),
  writeMemo: (device, { text = `Memo ${Date.now()}` }) =>
    getActions(device, 'annotation').setMemo('c-dm-0001', text),
  createNote({ services }) {
    const [id, time] = [services.createId(), services.getTime()];
    services.databaseFile.execute(`
      INSERT INTO notes VALUES ('${id}', 'Clasps', 'grid', 'white', ${time}, ${time}, NULL);
      INSERT INTO notePages VALUES ('${id}', '${id}', 0)`);
  },
  /** The stroke's `width` identifies it in any copy of the note. */
  drawStroke: (device, { index, width = 1 }) =>
    changeNote(
      device,
      index,
      (noteId) => `
      INSERT INTO strokes (id, pageId, tool, color, width, z, points)
      VALUES ('${device.services.createId()}', '${noteId}', 'pen', '#111827', ${width}, 0, '[1,1,0.5]');
      UPDATE notes SET updatedAt = ${device.services.getTime()} WHERE id = '${noteId}'`,
    ),
  deleteNote: (device, { index }) =>
    changeNote(device, index, (noteId) => `DELETE FROM notes WHERE id = '${noteId}'`),
};

/** Lets `delayMs` pass, and then runs the operation `name`. */
export async function runOperation(device, name, { delayMs = 60_000, ...options } = {}) {
  jest.setSystemTime(Date.now() + delayMs);
  await OPERATIONS[name](device, options);
  await flushPromises();
}
