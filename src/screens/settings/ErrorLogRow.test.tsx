import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/testServices';

async function shareErrorLog() {
  await press('Settings');
  await press(/^Share the error log/);
}

test('says so when no error has been recorded', async () => {
  await renderApp();
  await shareErrorLog();
  expect(screen.getByText('No errors have been recorded')).toBeOnTheScreen();
});

test('shares a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getDeviceClass = jest.fn(() => {
    throw new Error('Injected render failure');
  });
  const services = await renderApp({ services: await createTestServices({ getDeviceClass }) });
  getDeviceClass.mockReturnValue('phone');
  await press('Back to the start');
  await shareErrorLog();
  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining('render: Injected render failure'),
  );
});

test('a write failure that is not about storage does not ask for space', async () => {
  const { databaseFile } = await renderApp();
  databaseFile.beforeStatement = async (sql) => {
    if (sql === 'COMMIT') throw new Error('constraint failed');
  };
  await press('Random all');
  await press(/^Start/);
  expect(screen.getByRole('alert')).toHaveTextContent(/an unexpected error/);
});
