import { aProgram } from '@gym/domain/testing/programs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { CATALOGUE_KEY } from '@/queries/programs';
import { renderSignedIn } from '@/testing/renderSignedIn';
import { FinderScreen } from './FinderScreen';

const programs = [
  aProgram('Long Dumbbells', { equipment: ['dumbbells'], minutes: 40 }),
  aProgram('Bell and Band', { equipment: ['band', 'kettlebell'] }),
];

function answer(...names) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name: new RegExp(name) }));
}

beforeEach(() => {
  jest.useFakeTimers();
  renderSignedIn(<FinderScreen />, { cached: [[CATALOGUE_KEY, { version: '1', programs }]] });
});

test('a near miss says so, and changing that one answer makes it a fit', () => {
  answer('Gain muscle', 'Beginner', 'with dumbbells', '3 days', '30 min');
  expect(screen.getByText('Closest match')).toBeOnTheScreen();
  expect(screen.getByText(/40 min a session, 10 more than you asked for/)).toBeOnTheScreen();
  expect(screen.queryByText('Bell and Band')).toBeNull();

  answer('Change: Up to 30 min', '45 min');
  expect(screen.getByText('Best fit')).toBeOnTheScreen();
});

test('a member can go back a question, and tick several pieces of equipment', () => {
  answer('Stay fit', 'Previous question', 'Gain muscle', 'Beginner', 'At home with more');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Resistance band' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Kettlebell' }));
  answer('Continue', '4 days', '30 min');
  expect(screen.getByText('Needs only a resistance band and a kettlebell')).toBeOnTheScreen();
  expect(screen.getByText('3 days a week, within your 4')).toBeOnTheScreen();
  expect(screen.getByText('Best fit')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button goes back a question, and leaves only from the first', () => {
    const leave = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    answer('Stay fit');

    pressBack();
    expect(screen.getByRole('button', { name: /Gain muscle/ })).toBeOnTheScreen();
    expect(leave).not.toHaveBeenCalled();

    pressBack();
    expect(leave).toHaveBeenCalledTimes(1);
  });
}
