import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { renderSignedIn } from '@/testing/renderSignedIn';
import { Demonstration } from './Demonstration';

const squat = { name: 'Squat', stillUrl: '/media/squat.webp', videoUrl: '/media/squat.mp4' };
const player = () => screen.UNSAFE_queryAllByProps({ nativeControls: false })[0]?.props.player;

beforeEach(() => {
  useReducedMotion.setState(false);
  onlineManager.setOnline(true);
});

test('it plays over its still, and can be paused', () => {
  renderSignedIn(<Demonstration {...squat} />);
  expect(screen.getByLabelText('Demonstration of Squat')).toBeOnTheScreen();
  expect(player().play).toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Pause demonstration' }));
  expect(player()).toBeUndefined();
});

test('under reduced motion it stays still until it is asked to play', () => {
  useReducedMotion.setState(true);
  renderSignedIn(<Demonstration {...squat} />);
  expect(player()).toBeUndefined();

  fireEvent.press(screen.getByRole('button', { name: 'Play demonstration' }));
  expect(player().play).toHaveBeenCalled();
});

test('offline it shows the still, and plays once connected', () => {
  onlineManager.setOnline(false);
  renderSignedIn(<Demonstration {...squat} />);
  expect(screen.getByLabelText('Demonstration of Squat')).toBeOnTheScreen();
  expect(player()).toBeUndefined();

  act(() => onlineManager.setOnline(true));
  expect(player().play).toHaveBeenCalled();
});

test("a creator's exercise without media offers nothing to play", () => {
  renderSignedIn(<Demonstration name="Sandbag toss" />);
  expect(screen.queryByRole('button')).toBeNull();
});
