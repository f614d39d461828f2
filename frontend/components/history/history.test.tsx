import { foldLogs, seriesWithLogs } from '@gym/domain/rules/records';
import { firstWeekShown, summariseWeeks, weeksWithLogs } from '@gym/domain/rules/trainingWeeks';
import { fireEvent, screen } from '@testing-library/react-native';
import { useTrainingWeeks } from '@/queries/history';
import { useOutbox } from '@/stores/outbox';
import { aStoredLog, squat } from '@/testing/logs';
import { renderSignedIn } from '@/testing/renderSignedIn';
import { phoneZone, today } from '@/utils/dates';
import { ExerciseChart } from './ExerciseChart';
import { LogRow } from './LogRow';
import { WeekBars } from './WeekBars';

afterEach(() => useOutbox.setState({ sam: undefined }));

function ThisWeek() {
  return <WeekBars week={useTrainingWeeks().data!.weeks.at(-1)!} />;
}

test("this week's figures count a queued log once, and a refused one not at all", () => {
  const justNow = (id: string) =>
    aStoredLog({ id, startedAt: undefined, doneAt: new Date().toISOString() });
  const nothing = { sessions: 0, volumeKg: 0, minutes: 0, streak: 0 };
  const empty = summariseWeeks(nothing, [], { from: firstWeekShown(today()), today: today() });
  const known = weeksWithLogs(empty, [justNow('arrived')], { zone: phoneZone(), today: today() });
  const logs = [
    { ...justNow('arrived'), status: 'waiting' },
    { ...justNow('waiting'), status: 'waiting' },
    { ...justNow('refused'), status: 'refused' },
  ] as const;
  useOutbox.setState({ sam: { logs: [...logs], unreadable: 0 } });

  const { unmount } = renderSignedIn(<ThisWeek />, { cached: [[['history', 'weeks'], known]] });

  expect(screen.getByText('2,000 kg')).toBeTruthy();
  expect(screen.getByLabelText(/day: 2 sessions$/)).toBeTruthy();
  unmount();
});

test.each([
  ['waiting', 'Waiting to send'],
  ['refused', 'Needs attention'],
] as const)('a %s log says "%s"', (status, words) => {
  renderSignedIn(<LogRow log={{ ...aStoredLog(), status }} />);
  expect(
    screen.getByRole('button', { name: new RegExp(`35 min · 2 sets · 1,000 kg, ${words}`) }),
  ).toBeTruthy();
});

test('the chart says in words what it draws, for the measure chosen', () => {
  const logs = [60, 75].map((weightKg, week) =>
    aStoredLog({
      id: `week-${week}`,
      doneAt: `2027-01-${week + 1}2T12:00:00Z`,
      entries: [{ ...squat, reps: 10, weightKg }],
    }),
  );
  renderSignedIn(
    <ExerciseChart
      record={foldLogs([], logs)[0]!}
      performances={seriesWithLogs([], logs, 'back-squat')}
    />,
  );
  const chart = screen.getByLabelText(/^Best weight over 2 sessions, from 60 kg .* to 75 kg/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent.press(screen.getByRole('radio', { name: 'Est. max' }));

  expect(
    screen.getByLabelText(/^Estimated max over 2 sessions, from 80 kg .* to 100 kg/),
  ).toBeTruthy();
  expect(screen.getByText('+20 kg')).toBeTruthy();
});
