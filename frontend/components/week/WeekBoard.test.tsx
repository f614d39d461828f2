import { anEnrolment } from '@gym/domain/testing/enrolments';
import { aSlot } from '@gym/domain/testing/slots';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderSignedIn } from '@/testing/renderSignedIn';
import { pinDate, queueLogs } from '@/testing/training';
import { WeekBoard } from './WeekBoard';

const [THIS_WEEK, NEXT_WEEK] = ['2027-01-04', '2027-01-11'];
const legs = aSlot('legs', '2027-01-06', { dayTitle: 'Legs', time: '18:30' });
const legsAgain = aSlot('legs-again', '2027-01-13', { dayTitle: 'Legs', programDayId: 'legs' });

function show(weekStart: string, today = '2027-01-06') {
  renderSignedIn(<WeekBoard weekStart={weekStart} today={today} />, {
    cached: [
      [['enrolments'], [anEnrolment('first')]],
      [['planSlots', THIS_WEEK], [legs]],
      [['planSlots', NEXT_WEEK], [legsAgain]],
    ],
  });
}

const wednesday = () => within(screen.getByLabelText(/^Wednesday \d+ January$/));
const grips = () => screen.queryAllByTestId('grip', { includeHiddenElements: true });

beforeEach(() => {
  pinDate();
  queueLogs();
  onlineManager.setOnline(false);
});

test('the board shows seven days, and a slot that can be dragged', () => {
  show(THIS_WEEK);
  expect(screen.getAllByRole('button', { name: /^Add a session on/ })).toHaveLength(7);
  expect(wednesday().getByRole('button', { name: /^Legs. 18:30/ })).toBeOnTheScreen();
  expect(grips()).toHaveLength(1);
});

test('a past week can only be read', () => {
  show(THIS_WEEK, NEXT_WEEK);
  expect(screen.getByText('Past weeks are read-only')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(grips()).toHaveLength(0);
});

test.each([
  [THIS_WEEK, /^Legs. Done/],
  [NEXT_WEEK, /^Legs. Week/],
])('a queued log ticks one slot of a day planned twice: the week of %s', (weekStart, name) => {
  queueLogs({ programDayId: 'legs' });
  show(weekStart);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a refused log ticks nothing', () => {
  queueLogs({ programDayId: 'legs', status: 'refused' });
  show(THIS_WEEK);
  expect(screen.queryByRole('button', { name: /Done/ })).toBeNull();
});

test('a move without a connection says so and changes nothing', async () => {
  show(THIS_WEEK);
  fireEvent.press(screen.getByRole('button', { name: 'Move or change Legs' }));
  fireEvent.press(screen.getByRole('radio', { name: /^Friday 8/ }));
  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(await wednesday().findByText('Legs')).toBeOnTheScreen();
});
