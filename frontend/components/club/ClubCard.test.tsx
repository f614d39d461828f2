import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { renderSignedIn } from '@/testing/renderSignedIn';
import { ClubCard } from './ClubCard';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const club = {
  id: 'north',
  name: 'Gym & Spa',
  address: '1 High Street',
  lat: 53.8,
  lng: -1.55,
  phone: '+44 (0)113 496 0000',
  email: 'north@example.com',
  hours: [
    { day: 0, open: '06:00', close: '12:00' },
    { day: 0, open: '16:00', close: '22:00' },
  ],
  timeZone: 'Europe/London',
  currency: 'GBP',
};

const MAPS = {
  ios: 'maps:?ll=53.8,-1.55&q=Gym%20%26%20Spa',
  android: 'geo:53.8,-1.55?q=53.8,-1.55(Gym%20%26%20Spa)',
};

test.each([
  ['Call', 'tel:+441134960000'],
  ['E-mail', 'mailto:north@example.com'],
  ['Map', MAPS[Platform.OS]],
])('%s opens %s', (label, url) => {
  renderSignedIn(<ClubCard club={club} />);
  fireEvent.press(screen.getByLabelText(new RegExp(`^${label}:`)));
  expect(openURL).toHaveBeenLastCalledWith(url);
});

test('a tap on the hours shows the week, with split and closed days', () => {
  renderSignedIn(<ClubCard club={club} />);
  fireEvent.press(screen.getByLabelText(/^Hours today/));
  expect(screen.getAllByText('06:00–12:00, 16:00–22:00')).not.toEqual([]);
  expect(screen.getAllByText('Closed').length).toBeGreaterThanOrEqual(6);
});
