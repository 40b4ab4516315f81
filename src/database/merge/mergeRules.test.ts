import { BACKUP_V1_TEXT, chooseBackup, editBackup, exportBackup } from '../../../test/backupSteps';
import {
  createDevice,
  dumpRecords,
  mergeInto,
  mergeText,
  runOperation,
} from '../../../test/mergeDevices';

const YEAR_MS = 365 * 86_400_000;

/** Returns a phone and a tablet that both have the result of the operations `names`. */
async function createPairedDevices(names, tabletClockOffsetMs = 0) {
  const [phone, tablet] = [
    await createDevice('phone'),
    await createDevice('tablet', tabletClockOffsetMs),
  ];
  for (const name of names) await runOperation(phone, name);
  await mergeInto(tablet, phone);
  return { phone, tablet };
}

function listValues({ queryRows }, sql) {
  return queryRows(sql).map((row) => Object.values(row)[0]);
}

describe.each([
  ['a wrong item', 'answer', 'deleteItem', 'wrongItems'],
  ['a folder', 'answer', 'deleteFolder', 'wrongFolders'],
  ['a bookmark', 'toggleBookmark', 'toggleBookmark', 'bookmarks'],
  ['a note', 'createNote', 'deleteNote', 'notes'],
  ['an unfinished exam', 'startExam', 'discardExam', 'exams'],
])('%s that was deleted', (_record, creation, deletion, table) => {
  test('does not come back', async () => {
    const { phone, tablet } = await createPairedDevices([creation]);
    await runOperation(phone, deletion);
    await mergeInto(phone, tablet);
    expect(phone.queryRows(`SELECT * FROM ${table}`)).toEqual([]);
  });

  test('is removed from the other device', async () => {
    const { phone, tablet } = await createPairedDevices([creation]);
    await runOperation(phone, deletion);
    await mergeInto(tablet, phone);
    expect(tablet.queryRows(`SELECT * FROM ${table}`)).toEqual([]);
  });
});

test('a question missed again after its item was deleted has only the new miss', async () => {
  const { phone, tablet } = await createPairedDevices(['answer', 'answer']);
  await runOperation(phone, 'deleteItem');
  await runOperation(tablet, 'answer');
  await mergeInto(phone, tablet);
  expect(listValues(phone, 'SELECT wrongCount FROM wrongItems')).toEqual([1]);
});

test.each([
  ['toggleItem', 'answer', 'unresolved'],
  ['answer', 'toggleItem', 'resolved'],
])(
  'after %s on one device and then %s on the other, the item is %s',
  async (first, second, expectedStatus) => {
    const { phone, tablet } = await createPairedDevices(['answer']);
    await runOperation(phone, first);
    await runOperation(tablet, second);
    await mergeInto(phone, tablet);
    expect(listValues(phone, 'SELECT status FROM wrongItems')).toEqual([expectedStatus]);
  },
);

test('a change made with the clock set back is not undone by an earlier backup', async () => {
  const { phone, tablet } = await createPairedDevices(['toggleBookmark']);
  await runOperation(phone, 'toggleBookmark', { delayMs: -YEAR_MS });
  await mergeInto(phone, tablet);
  expect(phone.queryRows('SELECT * FROM bookmarks')).toEqual([]);
});

describe('memos', () => {
  async function writeOnBothDevices() {
    const { phone, tablet } = await createPairedDevices(['writeMemo']);
    await runOperation(phone, 'writeMemo', { text: 'Earlier' });
    await runOperation(tablet, 'writeMemo', { text: 'Later' });
    await mergeInto(phone, tablet);
    return phone;
  }

  test('the later one wins', async () => {
    expect(listValues(await writeOnBothDevices(), 'SELECT text FROM memos')).toEqual(['Later']);
  });

  test('the one that lost unseen is set aside', async () => {
    expect(listValues(await writeOnBothDevices(), 'SELECT text FROM displacedMemos')).toEqual([
      'Earlier',
    ]);
  });

  test('one that the other device has edited is not set aside', async () => {
    const { phone, tablet } = await createPairedDevices(['writeMemo']);
    await runOperation(tablet, 'writeMemo');
    await mergeInto(phone, tablet);
    expect(phone.queryRows('SELECT * FROM displacedMemos')).toEqual([]);
  });
});

describe('notes', () => {
  test('an edit on a device whose clock is a year behind replaces the version that it started from', async () => {
    const { phone, tablet } = await createPairedDevices(['createNote'], -YEAR_MS);
    await runOperation(tablet, 'drawStroke');
    await mergeInto(phone, tablet);
    expect(phone.queryRows('SELECT title, width FROM notes LEFT JOIN strokes')).toEqual([
      { title: 'Clasps', width: 1 },
    ]);
  });

  test('one changed on both devices is kept twice, and the earlier version is named by its time', async () => {
    const { phone, tablet } = await createPairedDevices(['createNote']);
    await runOperation(phone, 'drawStroke', { width: 1 });
    await runOperation(tablet, 'drawStroke', { width: 2 });
    await mergeInto(phone, tablet);
    expect(
      phone.queryRows(
        'SELECT title, width FROM notes JOIN strokes ON pageId = notes.id ORDER BY width',
      ),
    ).toEqual([
      { title: 'Clasps (version of 11 Jan, 12:02)', width: 1 },
      { title: 'Clasps', width: 2 },
    ]);
  });

  test('one deleted on one device and written in on the other is kept', async () => {
    const { phone, tablet } = await createPairedDevices(['createNote']);
    await runOperation(tablet, 'drawStroke');
    await runOperation(phone, 'deleteNote');
    await mergeInto(phone, tablet);
    expect(phone.queryRows('SELECT * FROM strokes')).toHaveLength(1);
  });
});

describe('sessions and exams', () => {
  test('two unfinished exams are both kept', async () => {
    const { phone, tablet } = await createPairedDevices([]);
    await runOperation(phone, 'startExam');
    await runOperation(tablet, 'startExam');
    await mergeInto(phone, tablet);
    expect(phone.queryRows('SELECT * FROM exams')).toHaveLength(2);
  });

  test('an exam submitted on both devices has both results', async () => {
    const { phone, tablet } = await createPairedDevices(['startExam']);
    for (const device of [phone, tablet]) {
      await runOperation(device, 'chooseInExam', { isCorrect: device === phone });
      await runOperation(device, 'submitExam');
    }
    await mergeInto(phone, tablet);
    expect(listValues(phone, 'SELECT correctCount FROM examScores ORDER BY 1')).toEqual([0, 1]);
  });

  test('a question of one session that both devices answered has both answers', async () => {
    const { phone, tablet } = await createPairedDevices(['startSession']);
    await runOperation(phone, 'continueSession', { isCorrect: true });
    await runOperation(tablet, 'continueSession', { isCorrect: false });
    await mergeInto(phone, tablet);
    expect(listValues(phone, 'SELECT correct FROM attempts ORDER BY answeredAt')).toEqual([1, 0]);
  });
});

describe('a version 1 backup', () => {
  test("joins the device's own answers", async () => {
    const phone = await createDevice('phone');
    await runOperation(phone, 'answer');
    await mergeText(phone, BACKUP_V1_TEXT);
    expect(phone.queryRows('SELECT id FROM attempts')).toHaveLength(7);
  });

  test('changes nothing the second time', async () => {
    const phone = await createDevice('phone');
    await mergeText(phone, BACKUP_V1_TEXT);
    const expectedRecords = dumpRecords(phone);
    await mergeText(phone, BACKUP_V1_TEXT);
    expect(dumpRecords(phone)).toEqual(expectedRecords);
  });

  test('keeps deleted the wrong items that version 1 deleted', async () => {
    const phone = await createDevice('phone');
    await mergeText(
      phone,
      editBackup((backup) => backup.wrongItems.shift()),
    );
    await mergeText(phone, BACKUP_V1_TEXT);
    expect(listValues(phone, 'SELECT id FROM wrongItems ORDER BY id')).toEqual([
      'item-1',
      'item-2',
    ]);
  });

  test("leaves the device's preferences", async () => {
    const phone = await createDevice('phone');
    await mergeText(phone, BACKUP_V1_TEXT);
    expect(phone.runtime.stores.preference.getState().preferences.sessionLength).toBe(10);
  });
});

test('the preview counts what will be added, changed and removed', async () => {
  const { phone, tablet } = await createPairedDevices(['answer', 'toggleBookmark']);
  for (const name of ['answer', 'toggleBookmark', 'createNote']) await runOperation(tablet, name);
  const { preview } = await chooseBackup(phone.runtime, await exportBackup(tablet.runtime));
  expect(preview.changes.map(Object.values)).toEqual([
    ['attempts', 1, 0, 0],
    ['wrongItems', 0, 1, 0],
    ['bookmarks', 0, 0, 1],
    ['notes', 1, 0, 0],
  ]);
});
