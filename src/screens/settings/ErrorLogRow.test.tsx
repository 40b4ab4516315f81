import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/testServices';

async function shareErrorLog() {
  await pressControl('Settings');
  await pressControl(/^Share the error log/);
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
  await pressControl('Back to the start');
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
  await pressControl('Random all');
  await pressControl(/^Start/);
  expect(screen.getByRole('alert')).toHaveTextContent(/an unexpected error/);
});
