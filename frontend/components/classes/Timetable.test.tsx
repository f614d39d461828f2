import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { NextClass } from '@/components/home/NextClass';
import { renderSignedIn } from '@/testing/renderSignedIn';
import { BookableRow } from './BookableRow';
import { Timetable } from './Timetable';

jest.mock('@/services/connection');

const NOW = Date.parse('2027-07-01T12:00:00Z');
const spin = {
  id: 'spin',
  clubId: 'riverside',
  name: 'Spin',
  coachName: 'Maya',
  room: 'Studio 1',
  startAt: '2027-07-01T17:30:00Z',
  durationMin: 45,
  capacity: 10,
  bookedCount: 9,
  status: 'open',
  bookingId: null,
};

const show = (changes = {}) =>
  renderSignedIn(
    <BookableRow groupClass={{ ...spin, ...changes }} zone="Europe/London" now={NOW} />,
  );

afterEach(() => onlineManager.setOnline(true));

test('a guest gets the prompt to link, and nothing is requested', () => {
  const { client } = renderSignedIn(
    <>
      <Timetable />
      <NextClass />
    </>,
  );
  expect(screen.getByRole('button', { name: 'Link membership' })).toBeOnTheScreen();
  expect(screen.queryByText('Next class')).toBeNull();
  expect(client.getQueryCache().getAll()).toEqual([]);
});

test.each([
  [{ bookedCount: 10 }, 'Class full'],
  [{ status: 'cancelled' }, 'Class cancelled'],
  [{ startAt: '2027-07-01T11:30:00Z', bookingId: 'held' }, 'Under way'],
])('%j says "%s" and offers no button', (changes, standing) => {
  show(changes);
  expect(screen.getByText(standing)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Book|Cancel)/)).toBeNull();
});

test('a member who holds the last place can still give it up', () => {
  show({ bookedCount: 10, bookingId: 'held' });
  expect(screen.getByLabelText('Cancel booking for Spin, Thu 1 Jul, 18:30')).toBeOnTheScreen();
});

test('booking with no connection says "You are offline"', async () => {
  onlineManager.setOnline(false);
  show();
  fireEvent.press(screen.getByLabelText(/^Book a place/));
  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});
