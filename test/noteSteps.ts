import { fireEvent, screen } from '@testing-library/react-native';
import { seedNote } from './noteFixtures';
import { advanceTime, openTab, pressControl, renderApp, TABLET_PORTRAIT_WINDOW } from './renderApp';

export const TABLET_OPTIONS = { deviceClass: 'tablet', window: TABLET_PORTRAIT_WINDOW };

/** Starts the app on a tablet whose database holds the note "Stored", and opens the Notes tab. */
export async function openStoredNotes(options = {}) {
  const services = await renderApp({ ...TABLET_OPTIONS, ...options });
  seedNote(services.databaseFile, 2);
  await openTab('Notes');
  await advanceTime();
  return services;
}

/** The test renderer has no layout. This size shows the page at scale 1. */
export async function layOutCanvas() {
  const layout = { width: 864, height: 1212 };
  fireEvent(screen.getByTestId('note-canvas'), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
}

export async function openStoredNote() {
  await pressControl(/^Stored, edited/);
  await layOutCanvas();
}
