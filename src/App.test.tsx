import { screen } from '@testing-library/react-native';
import {
  killAndRestartApp,
  openTab,
  pressControl,
  renderApp,
  resizeWindow,
  TABLET_LANDSCAPE_WINDOW,
  typeText,
} from '../test/renderApp';
import { buildContentFiles, buildQuestion } from '../test/testContent';
import { createTestServices } from '../test/testServices';

async function renderWithNewerSchema() {
  const services = await createTestServices();
  services.databaseFile.execute('CREATE TABLE future (value); PRAGMA user_version = 99');
  return renderApp({ services });
}

test('an unreadable database shows an error whose Retry starts the app', async () => {
  const services = await createTestServices();
  jest
    .spyOn(services.databaseFile, 'open')
    .mockRejectedValueOnce(new Error('file is not a database'));
  await renderApp({ services });
  expect(screen.getByText("Couldn't open your study records")).toBeOnTheScreen();
  await pressControl('Retry');
  expect(screen.getByText('Random all')).toBeOnTheScreen();
});

test('a newer schema asks for an update and is left untouched', async () => {
  const { databaseFile } = await renderWithNewerSchema();
  expect(screen.getByText('Your records need a newer Cuspid')).toBeOnTheScreen();
  expect(databaseFile.queryRows('SELECT name FROM sqlite_master')).toEqual([{ name: 'future' }]);
});

test('a database that cannot be opened is deleted only after the typed confirmation', async () => {
  await renderWithNewerSchema();
  await pressControl('Reset all data');
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  await typeText('Type RESET to confirm', 'RESET');
  await pressControl('Delete everything');
  expect(screen.getByText('Random all')).toBeOnTheScreen();
});

test('resetting a database that cannot be opened deletes the cached backup copies', async () => {
  const { backupFiles } = await renderWithNewerSchema();
  backupFiles.cachedCopies.add('export').add('import');
  await pressControl('Reset all data');
  await typeText('Type RESET to confirm', 'RESET');
  await pressControl('Delete everything');
  expect([...backupFiles.cachedCopies]).toEqual([]);
});

test('malformed content shows an error that names the record', async () => {
  await renderApp({ content: { questions: [buildQuestion(1, { type: 'essay' })] } });
  expect(screen.getByText(/record q-dm-0001, field type/)).toBeOnTheScreen();
});

test('a new content version is announced once', async () => {
  const services = await renderApp();
  services.readContentFile = buildContentFiles({ version: 'test-2' });
  await killAndRestartApp(services);
  expect(screen.getByText(/updated to version test-2/)).toBeOnTheScreen();
  await killAndRestartApp(services);
  expect(screen.queryByText(/updated to version/)).toBeNull();
});

test('a failed read shows an error whose Retry loads the screen', async () => {
  const { databaseFile } = await renderApp();
  databaseFile.beforeStatement = () => Promise.reject(new Error('disk I/O error'));
  await openTab('Stats');
  expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
  databaseFile.freeDisk();
  await pressControl('Retry');
  expect(screen.getByText('No statistics yet')).toBeOnTheScreen();
});

test('a render error shows a recovery screen that leads back to Practice', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp();
  const getDeviceClass = jest.spyOn(services, 'getDeviceClass').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await resizeWindow(TABLET_LANDSCAPE_WINDOW);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  getDeviceClass.mockRestore();
  await pressControl('Back to the start');
  expect(screen.getByText('Random all')).toBeOnTheScreen();
  consoleError.mockRestore();
});
