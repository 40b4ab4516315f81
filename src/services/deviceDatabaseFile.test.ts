import { deleteDatabaseAsync } from 'expo-sqlite';
import { deviceDatabaseFile } from './deviceDatabaseFile';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn() }));

// The messages are those of expo-sqlite's native exceptions.
test.each([
  ['iOS', 'Database /Documents/SQLite/cuspid.db not found'],
  ['Android', "Database '/files/SQLite/cuspid.db' not found"],
])('deleting a file that was never created succeeds on %s', async (_platform, message) => {
  deleteDatabaseAsync.mockRejectedValue(new Error(message));
  await expect(deviceDatabaseFile.delete()).resolves.toBeUndefined();
});

test('any other failure of the deletion is reported', async () => {
  deleteDatabaseAsync.mockRejectedValue(new Error('Unable to delete the database file'));
  await expect(deviceDatabaseFile.delete()).rejects.toThrow('Unable to delete');
});
