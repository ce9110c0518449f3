import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { press, renderApp, typeInto } from '../../../../test/jest/renderApp.jsx';
import { createRange } from '../../../../test/support/fixtures.js';

async function openEditorWithTitle(contents) {
  const app = await renderApp(contents);
  await press('Add chore');
  await typeInto('Title', 'Wash up');
  return app;
}

async function pickInNativePicker(fieldName, pickedDate) {
  await press(fieldName);
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  await act(async () => picker.mock.lastCall[0].onValueChange({}, pickedDate));
}

test('a title and Save make a one-off for today', async () => {
  const { listChores } = await openEditorWithTitle();
  await press('Save');

  expect(listChores()).toMatchObject([{ title: 'Wash up', repeat: 'none', nextDue: '2027-01-11' }]);
  expect(screen.getByRole('checkbox', { name: 'Wash up' })).toBeOnTheScreen();
});

test('the native pickers set the date and the time', async () => {
  const { listChores } = await openEditorWithTitle();
  await pickInNativePicker(/^First due date/, new Date('2027-03-28T12:00Z'));
  await pickInNativePicker(/^Due time/, new Date('2026-01-15T02:30Z'));
  await press('Save');

  expect(listChores()).toMatchObject([{ startDate: '2027-03-28', dueTime: '02:30' }]);
});

test('Clear time removes the due time', async () => {
  const { listChores } = await openEditorWithTitle();
  await pickInNativePicker(/^Due time/, new Date('2026-01-15T19:00Z'));
  await press('Clear time');
  await press('Save');

  expect(listChores()).toMatchObject([{ dueTime: null }]);
});

test('the chosen options are saved', async () => {
  const { listChores } = await openEditorWithTitle();
  for (const option of ['Partner', 'Monthly', '25', '1 day before']) await press(option, 'radio');
  await press('Increase interval');
  await press('Save');

  expect(listChores()).toMatchObject([
    { assignee: 'sam', monthDay: 25, interval: 2, reminder: 'd1', nextDue: '2027-01-25' },
  ]);
});

test('Cancel asks, and Keep editing keeps the input', async () => {
  await openEditorWithTitle();
  await press('Cancel');
  await press('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wash up');
});

test('the hardware back button asks, and Discard leaves without saving', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { listChores } = await openEditorWithTitle();
  await act(async () => addBackListener.mock.calls[0][1]());
  await press('Discard');

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(listChores()).toEqual([]);
});

test('the 501st active chore is refused with the reason', async () => {
  await openEditorWithTitle({ chores: createRange(500).map((index) => ({ id: String(index) })) });

  expect(screen.getByText(/A household can have 500 active chores/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
