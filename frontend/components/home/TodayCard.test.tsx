import { anEnrolment } from '@gym/domain/testing/enrolments';
import { aSlot } from '@gym/domain/testing/slots';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderSignedIn } from '@/testing/renderSignedIn';
import { pinDate, queueLogs } from '@/testing/training';
import { TodayCard } from './TodayCard';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

const lift = anEnrolment('lift');

function show(enrolments, slots?) {
  const week = slots ? [[['planSlots', '2027-01-04'], slots]] : [];
  renderSignedIn(<TodayCard />, { cached: [[['enrolments'], enrolments], ...week] });
}

beforeEach(() => {
  pinDate();
  queueLogs();
  onlineManager.setOnline(false);
});

test('a member who follows nothing is offered the finder', () => {
  show([]);
  fireEvent.press(screen.getByRole('button', { name: 'Find my program' }));
  expect(router.push).toHaveBeenLastCalledWith('/find-program');
});

test('Start needs only the enrolments, and skips a day whose log is still queued', () => {
  queueLogs({ programDayId: 'lift-1' });
  show([lift]);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  expect(router.push).toHaveBeenLastCalledWith(
    expect.objectContaining({
      params: { programId: 'lift', enrolmentId: 'lift', dayId: 'lift-2' },
    }),
  );
});

test("a queued log of today's slot makes the day done", () => {
  queueLogs({ programDayId: 'lift-1' });
  show(
    [lift],
    [
      aSlot('lift-1', '2027-01-06', { enrolmentId: 'lift' }),
      aSlot('lift-2', '2027-01-08', { enrolmentId: 'lift', time: '07:00' }),
    ],
  );
  expect(screen.getByText('Done for today')).toBeOnTheScreen();
  expect(screen.getByText('Friday · 07:00')).toBeOnTheScreen();
});
