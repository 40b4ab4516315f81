import { generateSampleData, SAMPLE_SIZES } from '../dev/sampleData/generateSampleData';
import { addSampleData } from '../dev/sampleData/loadSampleData';
import { readBundledContentFile } from '../src/content/bundledContentFiles';
import { loadContent } from '../src/content/loadContent';
import { exportBackup } from './backupSteps';
import { startRuntime } from './startRuntime';
import { createTestServices, START_TIME } from './testServices';

const content = loadContent(readBundledContentFile);
const generateWeek = () => generateSampleData(content, SAMPLE_SIZES.week, START_TIME.getTime());

test('generates the same rows on every call', () => {
  expect(generateWeek()).toEqual(generateWeek());
});

test("each session's correctCount matches its attempts", () => {
  const { sessions, attempts } = generateWeek();
  const countCorrect = ({ id }) =>
    attempts.filter(({ sessionId, correct }) => sessionId === id && correct).length;
  expect(sessions.map(({ correctCount }) => correctCount)).toEqual(sessions.map(countCorrect));
});

test('a loaded sample passes the validation of a backup', async () => {
  const services = await createTestServices({ readContentFile: readBundledContentFile });
  const runtime = await startRuntime({
    ...services,
    databaseFile: addSampleData(services, 'week'),
  });
  const { attempts } = JSON.parse(await exportBackup(runtime));
  expect(attempts).toHaveLength(SAMPLE_SIZES.week.attemptCount);
});
