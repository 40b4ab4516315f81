import { fireEvent, screen } from '@testing-library/react-native';
import { openConcept } from '../../../test/conceptSteps';
import { answerQuestion, startSubjectSession } from '../../../test/practiceSteps';
import {
  changeAppState,
  openTab,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { MAX_MEMO_LENGTH } from '../../domain/annotations';

const listMemos = ({ databaseFile }) => databaseFile.queryRows('SELECT refId, text FROM memos');

async function openMemoDialog() {
  const services = await openConcept('Setting expansion');
  await pressControl('Add a memo');
  return services;
}

async function openMarks() {
  await openTab('Practice');
  await pressControl('Settings');
  await pressControl(/^Marked as wrong/);
}

test.each([
  ['closing the dialog', () => pressControl('Done')],
  ['leaving the app', () => changeAppState('background')],
])('%s saves the last keystrokes of a memo', async (_name, leaveMemo) => {
  const services = await openMemoDialog();
  fireEvent.changeText(screen.getByLabelText('Your memo'), '석고 100%');
  await leaveMemo();
  expect(listMemos(services)).toEqual([{ refId: 'c-dm-0001', text: '석고 100%' }]);
});

test('a memo shows on its own card only', async () => {
  await openMemoDialog();
  await typeText('Your memo', 'Ask the tutor');
  await pressControl('Done');
  expect(screen.getByText('Ask the tutor')).toBeOnTheScreen();
  await pressControl('Next concept');
  expect(screen.queryByText('Ask the tutor')).toBeNull();
});

test('an edit past the limit is refused, and the earlier text is kept', async () => {
  const services = await openMemoDialog();
  const longestMemo = '🦷'.repeat(MAX_MEMO_LENGTH);
  await typeText('Your memo', longestMemo);
  await typeText('Your memo', `${longestMemo}x`);
  expect(screen.getByText(/holds up to 1,000 characters/)).toBeOnTheScreen();
  await pressControl('Done');
  expect(listMemos(services)).toEqual([{ refId: 'c-dm-0001', text: longestMemo }]);
});

test('a memo stays on screen while the disk is full', async () => {
  const { databaseFile } = await openMemoDialog();
  databaseFile.fillDisk();
  await typeText('Your memo', 'Ask the tutor');
  await pressControl('Done');
  expect(screen.getByText('Ask the tutor')).toBeOnTheScreen();
});

test('Settings shares the marks with their IDs, their memos and the content version', async () => {
  const { shareText } = await renderApp();
  await startSubjectSession();
  await answerQuestion(true);
  await pressControl('This looks wrong', 'checkbox');
  await pressControl('Add a memo');
  await typeText('Your memo', 'Two keys');
  await pressControl('Done');
  await pressControl(/^Leave/);
  await openMarks();
  await pressControl('Share as text');
  expect(shareText).toHaveBeenCalledWith(
    'Marked as wrong in Cuspid 1.2.3, content test-1\n\nq-dm-0001: Stem 1?\nTwo keys',
  );
});

test('a mark can be removed in Settings, and the removal undone', async () => {
  await openConcept('Setting expansion');
  await pressControl('This looks wrong', 'checkbox');
  await pressControl('Back');
  await openMarks();
  await pressControl('Remove the mark: Setting expansion');
  expect(screen.getByText('Nothing marked')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(screen.getByText('c-dm-0001')).toBeOnTheScreen();
});
