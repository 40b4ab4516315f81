import { screen, within } from '@testing-library/react-native';
import {
  BACKUP_V1_TEXT,
  createPopulatedServices,
  dumpTables,
  dumpUserData,
  editBackup,
} from '../../../test/backupSteps';
import {
  openTab,
  pressControl,
  renderApp,
  TABLET_LANDSCAPE_WINDOW,
  typeText,
} from '../../../test/renderApp';
import { createTestServices } from '../../../test/testServices';
import { MAX_BACKUP_BYTE_COUNT } from '../../backup/backupFormat';

const SAVE_ERROR = "Couldn't save – free up space";

async function openSettings(createServices = createPopulatedServices, options = {}) {
  const services = await renderApp({ services: await createServices(options) });
  await pressControl('Settings');
  return services;
}

function chooseFile(services, content) {
  services.backupFiles.selectFile(content);
  return pressControl(/^Merge or restore a backup/);
}

async function confirmReset() {
  await pressControl(/^Reset all data/);
  await typeText('Type RESET to confirm', 'RESET');
  await pressControl('Delete everything');
}

describe('navigation and About', () => {
  test('Back returns to Practice on a narrow window', async () => {
    await openSettings();
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Random all' })).toBeOnTheScreen();
  });

  test('a wide window has no back button', async () => {
    await renderApp({ window: TABLET_LANDSCAPE_WINDOW });
    await openTab('Settings');
    expect(screen.getByText('Your data')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  test.each([
    'App version 1.2.3',
    'Content version test-1',
    /not affiliated with/,
    /written and checked by AI models. They have not been reviewed by a licensed/,
    /stored only on this device/,
  ])('About states %s', async (text) => {
    await openSettings();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a licence opens with its copyright line', async () => {
    await openSettings();
    await pressControl(/^Licences/);
    await pressControl(/^Jua/);
    expect(screen.getByText('Copyright 2018 The Jua Project Authors')).toBeOnTheScreen();
  });
});

describe('reset', () => {
  test('is disabled until the confirmation word is typed', async () => {
    await openSettings();
    await pressControl(/^Reset all data/);
    await typeText('Type RESET to confirm', 'RESE');
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('shows a spinner and cannot be closed while it runs', async () => {
    const { databaseFile } = await openSettings();
    databaseFile.beforeStatement = () => new Promise(() => {});
    await confirmReset();
    await pressControl('Cancel');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('restarts with empty screens and a notice', async () => {
    await openSettings();
    await confirmReset();
    expect(screen.getByText('All data was deleted')).toBeOnTheScreen();
    await openTab('Wrong Notes');
    expect(screen.getByText('No wrong answers yet – start practising')).toBeOnTheScreen();
  });

  test('scenario 19: shows the save error, and Retry completes the reset', async () => {
    const services = await openSettings();
    services.databaseFile.fillDisk();
    await confirmReset();
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    services.databaseFile.freeDisk();
    await pressControl('Retry');
    expect(dumpTables(services).attempts).toEqual([]);
  });
});

describe('restore', () => {
  test('shows what the file holds before it changes anything', async () => {
    const services = await openSettings(createTestServices, { deviceClass: 'tablet' });
    await chooseFile(services, BACKUP_V1_TEXT);
    await pressControl('Replace instead');
    expect(screen.getByTestId('backup-count-attempts')).toHaveTextContent('Answers6');
    expect(within(screen.getByTestId('backup-count-notes')).getByText('2')).toBeOnTheScreen();
    expect(dumpTables(services).attempts).toEqual([]);
  });

  test('a phone says only that the notes are kept', async () => {
    await chooseFile(await openSettings(), BACKUP_V1_TEXT);
    expect(screen.getByText(/Handwritten notes in this backup are kept/)).toBeOnTheScreen();
    expect(screen.queryByTestId('backup-count-notes')).toBeNull();
  });

  test('restarts with the restored records and a notice', async () => {
    await chooseFile(await openSettings(createTestServices), BACKUP_V1_TEXT);
    await pressControl('Replace instead');
    await pressControl('Replace my data');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    await openTab('Wrong Notes');
    expect(screen.getByText('2 left to resolve')).toBeOnTheScreen();
  });

  test('a cancelled picker shows no dialog', async () => {
    await openSettings();
    await pressControl(/^Merge or restore a backup/);
    expect(screen.queryByRole('button', { name: /Cancel|Close/ })).toBeNull();
  });

  test.each([
    ['This file is incomplete', BACKUP_V1_TEXT.slice(0, 2000)],
    ['This is not a Cuspid backup', '{"cards":[]}'],
    ['This backup needs a newer Cuspid', editBackup((backup) => (backup.formatVersion = 3))],
    ['This backup is damaged', editBackup((backup) => backup.notes.pop())],
  ])('scenario 17: shows "%s" and changes nothing', async (title, content) => {
    const services = await openSettings();
    const originalData = await dumpUserData(services);
    await chooseFile(services, content);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(await dumpUserData(services)).toEqual(originalData);
  });

  test('states the limit for an oversized file', async () => {
    const { backupFiles } = await openSettings();
    backupFiles.pickedFile = { byteCount: MAX_BACKUP_BYTE_COUNT + 1 };
    await pressControl(/^Merge or restore a backup/);
    expect(screen.getByText('Cuspid restores backups of up to 500 MB.')).toBeOnTheScreen();
  });

  test('scenario 19: shows the save error, and Retry completes the restore', async () => {
    const services = await openSettings(createTestServices);
    await chooseFile(services, BACKUP_V1_TEXT);
    services.databaseFile.fillDisk();
    await pressControl('Replace instead');
    await pressControl('Replace my data');
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    services.databaseFile.freeDisk();
    await pressControl('Retry');
    expect(dumpTables(services).attempts).toHaveLength(6);
  });
});

describe('merge', () => {
  test('previews what will be added', async () => {
    await chooseFile(await openSettings(createTestServices), BACKUP_V1_TEXT);
    expect(screen.getByTestId('merge-changes-attempts')).toHaveTextContent('Answers6 added');
  });

  test('says when the backup has nothing new', async () => {
    await chooseFile(await openSettings(), BACKUP_V1_TEXT);
    expect(
      screen.getByText('This device already has everything in this backup.'),
    ).toBeOnTheScreen();
  });

  test('restarts with the merged records', async () => {
    await chooseFile(await openSettings(createTestServices), BACKUP_V1_TEXT);
    await pressControl('Merge with this device');
    await openTab('Wrong Notes');
    expect(screen.getByText('2 left to resolve')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shows when the last backup was made', async () => {
    await openSettings();
    await pressControl(/No backup yet$/);
    expect(screen.getByText(/Last backup: Today, 12:00$/)).toBeOnTheScreen();
  });

  function overrideExportFile({ backupFiles }, methods) {
    const { createExport } = backupFiles;
    backupFiles.createExport = (fileName) => ({ ...createExport(fileName), ...methods });
  }

  test('shows its progress while the database is read', async () => {
    const { databaseFile } = await openSettings();
    databaseFile.beforeStatement = () => new Promise(() => {});
    await pressControl(/^Export a backup/);
    expect(screen.getByRole('progressbar', { name: 'Collecting your records' })).toBeOnTheScreen();
  });

  test('warns about a file above the size limit, and shares it only on request', async () => {
    const services = await openSettings();
    overrideExportFile(services, { open: async () => ({ byteCount: MAX_BACKUP_BYTE_COUNT + 1 }) });
    await pressControl(/^Export a backup/);
    expect(screen.getByText(/larger than the limit of 500 MB/)).toBeOnTheScreen();
    expect(services.backupFiles.sharedFiles).toHaveLength(0);
    await pressControl('Export anyway');
    expect(services.backupFiles.sharedFiles).toHaveLength(1);
  });

  test('warns about a stored value that a restore would refuse', async () => {
    const { databaseFile } = await openSettings();
    databaseFile.execute(`UPDATE strokes SET points = '[]'`);
    await pressControl(/^Export a backup/);
    expect(screen.getByText(/strokes, row 1: invalid points/)).toBeOnTheScreen();
  });

  test('reports a share sheet that does not open', async () => {
    const services = await openSettings();
    overrideExportFile(services, { share: () => Promise.reject(new Error('No activity')) });
    await pressControl(/^Export a backup/);
    expect(screen.getByText("The share sheet didn't open. Try again.")).toBeOnTheScreen();
  });
});
