import * as fc from 'fast-check';
import { exportBackup } from '../../../test/backupSteps';
import {
  createDevice,
  dumpRecords,
  mergeInto,
  mergeText,
  OPERATIONS,
  runOperation,
} from '../../../test/mergeDevices';

const YEAR_MS = 365 * 86_400_000;
const OPTIONS = { seed: 1, numRuns: 10 };

function buildHistoryArbitrary(names) {
  const step = fc.record({
    name: fc.constantFrom(...names),
    deviceIndex: fc.nat(1),
    questionId: fc.constantFrom('q-dm-0001', 'q-dm-0002', 'q-dm-0003'),
    isCorrect: fc.boolean(),
    index: fc.nat(5),
    delayMs: fc.constantFrom(60_001, 3_600_001, 30_000_001),
  });
  return fc.array(step, { minLength: 40, maxLength: 70 });
}

const ALL_NAMES = [
  ...Object.keys(OPERATIONS),
  'answer',
  'continueSession',
  'drawStroke',
  'merge',
  'merge',
];
const clockOffsetMs = fc.constantFrom(0, YEAR_MS, -YEAR_MS);

/** Returns a phone and a tablet after `history`, in which 'merge' merges the other device's backup. */
async function runHistory(history, tabletClockOffsetMs = 0, afterStep = () => {}) {
  const devices = [await createDevice('phone'), await createDevice('tablet', tabletClockOffsetMs)];
  for (const [stepIndex, { name, deviceIndex, ...options }] of history.entries()) {
    const device = devices[deviceIndex];
    if (name === 'merge') await mergeInto(device, devices[1 - deviceIndex]);
    else await runOperation(device, name, { ...options, width: stepIndex + 1 });
    afterStep(device);
  }
  return devices;
}

function checkHistories(names, check) {
  return fc.assert(fc.asyncProperty(buildHistoryArbitrary(names), clockOffsetMs, check), OPTIONS);
}

test('merging a backup twice changes nothing', () =>
  checkHistories(ALL_NAMES, async (history, offsetMs) => {
    const [phone, tablet] = await runHistory(history, offsetMs);
    const backupText = await exportBackup(tablet.runtime);
    await mergeText(phone, backupText);
    const expectedRecords = dumpRecords(phone);
    await mergeText(phone, backupText);
    expect(dumpRecords(phone)).toEqual(expectedRecords);
  }));

test('A into B equals B into A', () =>
  checkHistories(ALL_NAMES, async (history, offsetMs) => {
    const [phone, tablet] = await runHistory(history, offsetMs);
    const [phoneText, tabletText] = [
      await exportBackup(phone.runtime),
      await exportBackup(tablet.runtime),
    ];
    await mergeText(phone, tabletText);
    await mergeText(tablet, phoneText);
    expect(dumpRecords(phone)).toEqual(dumpRecords(tablet));
  }));

test('no answer or stroke is lost', () =>
  checkHistories(
    ALL_NAMES.filter((name) => name !== 'deleteNote'),
    async (history, offsetMs) => {
      const listRecords = ({ queryRows }) =>
        queryRows(
          'SELECT id FROM attempts UNION SELECT id FROM recalls UNION SELECT width FROM strokes',
        ).map(({ id }) => id);
      const expectedRecords = new Set();
      const [phone, tablet] = await runHistory(history, offsetMs, (device) =>
        listRecords(device).forEach((id) => expectedRecords.add(id)),
      );
      await mergeInto(phone, tablet);
      expect(new Set(listRecords(phone))).toEqual(expectedRecords);
    },
  ));

test('wrong notes, totals, study days and schedules are those of one device that gave every answer', () =>
  checkHistories(
    ['answer', 'answer', 'answer', 'answer', 'recallCard', 'merge'],
    async (history) => {
      const summarize = ({ queryRows }) => [
        queryRows(`SELECT date, questionId, status, wrongCount, lastWrongAt FROM wrongItems
                 JOIN wrongFolders ON wrongFolders.id = folderId ORDER BY 1, 2`),
        ...['questionTotals', 'studyDays', 'reviewCards', 'recallSchedules'].map((table) =>
          queryRows(`SELECT * FROM ${table} ORDER BY 1`),
        ),
      ];
      const [phone, tablet] = await runHistory(history);
      await mergeInto(phone, tablet);
      const [singleDevice] = await runHistory(
        history.filter(({ name }) => name !== 'merge').map((step) => ({ ...step, deviceIndex: 0 })),
      );
      expect(summarize(phone)).toEqual(summarize(singleDevice));
    },
  ));
