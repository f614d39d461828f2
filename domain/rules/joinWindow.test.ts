import fc from 'fast-check';
import { joinWindow } from './joinWindow';

const session = { startAt: '2027-01-11T18:00:00Z', durationMin: 30 };

test.each([
  ['scheduled', '17:49:59', 'early'],
  ['scheduled', '17:50:00', 'open'],
  ['scheduled', '18:29:59', 'open'],
  ['scheduled', '18:30:00', 'closed'],
  ['live', '18:44:59', 'open'],
  ['live', '18:45:00', 'closed'],
  ['ended', '18:10:00', 'closed'],
])('a %s half hour from 18:00 is, at %s, %s', (status, time, window) => {
  expect(joinWindow({ ...session, status }, new Date(`2027-01-11T${time}Z`))).toBe(window);
});

test('a window only ever moves from early to open to closed', () => {
  const minutes = fc.integer({ min: -200, max: 200 });
  const status = fc.constantFrom('scheduled', 'live', 'ended');
  fc.assert(
    fc.property(status, minutes, fc.nat(200), (status, first, later) => {
      const stageAt = (minute) =>
        ['early', 'open', 'closed'].indexOf(
          joinWindow({ ...session, status }, new Date(Date.parse(session.startAt) + minute * 6e4)),
        );
      expect(stageAt(first + later)).toBeGreaterThanOrEqual(stageAt(first));
    }),
  );
});
