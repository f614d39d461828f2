import { TEAM_NAMES } from '@gym/content/programs/teams';
import { plannedEnd } from '@gym/domain/rules/joinWindow';
import { LiveSession, type LiveSessionRow } from '../models/LiveSession';
import { now } from '../utils/clock';
import { DEMO_CLUB_ID } from './demoClub';

export const DEMO_COACH = { id: 'team-home', name: TEAM_NAMES['team-home'] };

const DURATION_MIN = 30;
const DURATION_MS = DURATION_MIN * 60_000;
const TITLES = ['Living-room circuit', 'No-kit full body', 'Half-hour energiser'];

/** Back to back, numbered in half hours since 1970, so every process makes the same ones. */
function demoSession(turn: number): LiveSessionRow {
  const timing = { startAt: new Date(turn * DURATION_MS), durationMin: DURATION_MIN };
  return {
    _id: `demo-live-${turn}`,
    coachId: DEMO_COACH.id,
    title: TITLES.at(turn % TITLES.length) as string,
    ...timing,
    endAt: plannedEnd(timing),
    status: 'scheduled',
    demoClubId: DEMO_CLUB_ID,
    seats: [],
  };
}

let seededTurn: number | undefined;

/** Keeps one demo session under way and two to come. Runs at start, and before they are listed. */
export async function seedDemoLive(): Promise<void> {
  const turn = Math.floor(now().getTime() / DURATION_MS);
  if (turn === seededTurn) return;
  const sessions = TITLES.map((_, ahead) => demoSession(turn + ahead));
  const others = { coachId: DEMO_COACH.id, _id: { $nin: sessions.map(({ _id }) => _id) } };
  await LiveSession.bulkWrite([
    ...sessions.map((replacement) => ({
      replaceOne: { filter: { _id: replacement._id }, replacement, upsert: true },
    })),
    { deleteMany: { filter: others } },
  ]);
  seededTurn = turn;
}
