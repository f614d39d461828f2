import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn } from '@/testing/renderSignedIn';
import { NoAnswer } from '@/utils/errors';
import { Loaded } from './Loaded';
import { Text } from './Text';

jest.mock('@/services/connection');

function show(state) {
  const query = { data: undefined, error: null, fetchStatus: 'idle', refetch: jest.fn(), ...state };
  renderSignedIn(
    <Loaded query={query} empty={<Text>No visits yet</Text>}>
      {(visits) => <Text>{visits.join()}</Text>}
    </Loaded>,
  );
  return query;
}

test('a first read shows a skeleton', () => {
  show({ fetchStatus: 'fetching' });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('an empty list says so', () => {
  show({ data: [] });
  expect(screen.getByText('No visits yet')).toBeOnTheScreen();
});

test('a failure never looks like an empty list, and can be retried', () => {
  const query = show({ error: new NoAnswer('timeout') });
  expect(screen.queryByText('No visits yet')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('a read that waits for a connection says "You are offline"', () => {
  show({ fetchStatus: 'paused' });
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('a failed refresh keeps what was read before', () => {
  show({ data: ['Monday'], error: new NoAnswer('unavailable') });
  expect(screen.getByText('Monday')).toBeOnTheScreen();
  expect(screen.getByText(/Could not refresh/)).toBeOnTheScreen();
});
