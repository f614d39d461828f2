import { exercises } from '../exercises/library';
import { BONES, bothSides, type Limb } from './figure/pose';
import { solve } from './figure/skeleton';
import type { Solid } from './geometry/solids';
import { distance } from './geometry/vector';
import { coaching } from './movements/coaching';
import { LOAD } from './palette';
import { evenPhases, sceneAt } from './scene';
import { subjects } from './subjects';

const TOLERANCE_CM = 2.5;
const all = [...subjects, ['coaching', coaching] as const];

/** The names of the demonstrations that fail a check, so that a failure says which to look at. */
const failing = (isSound: (subject: typeof coaching) => boolean) =>
  all.filter(([, subject]) => !isSound(subject)).map(([id]) => id);

const skeletonsOf = (subject: typeof coaching, count = 24) =>
  evenPhases(count).map((phase) => solve(subject.motion.poseAt(phase)));

const jointsOf = ({ head, arms, legs }: ReturnType<typeof solve>) => [
  head.origin,
  ...[...arms, ...legs].flatMap(({ joint, end }) => [joint, end]),
];

const lowestOf = (solids: Solid[]) =>
  Math.min(
    ...solids.flatMap(({ sections }) =>
      sections.map(({ centre, front, side }) => centre[1] - Math.hypot(front[1], side[1])),
    ),
  );

const isFixedInRoom = (limb: Limb): boolean =>
  limb.kind === 'between'
    ? isFixedInRoom(limb.from) && isFixedInRoom(limb.to)
    : limb.kind === 'world';

test('every exercise in the library has a demonstration', () => {
  expect(exercises.map(({ id }) => id).filter((id) => !subjects.has(id))).toEqual([]);
});

test('bones keep their length', () => {
  const isRigid = (
    { root, joint, end }: ReturnType<typeof solve>['arms'][0],
    upper: number,
    lower: number,
  ) => Math.abs(distance(root, joint) - upper) + Math.abs(distance(joint, end) - lower) < 0.01;
  expect(
    failing((subject) =>
      skeletonsOf(subject).every(
        ({ arms, legs }) =>
          arms.every((arm) => isRigid(arm, BONES.upperArm, BONES.forearm)) &&
          legs.every((leg) => isRigid(leg, BONES.thigh, BONES.shin)),
      ),
    ),
  ).toEqual([]);
});

test('hands and feet reach the bars, benches and floor that they are placed on', () => {
  expect(
    failing((subject) =>
      skeletonsOf(subject).every(({ pose, arms, legs }) => {
        const limbs = [...bothSides(pose.arms), ...bothSides(pose.legs)];
        return [...arms, ...legs].every(
          ({ miss }, index) => !isFixedInRoom(limbs[index]!) || miss < TOLERANCE_CM,
        );
      }),
    ),
  ).toEqual([]);
});

test('nobody sinks through the floor, or below the foot of a slope', () => {
  expect(
    failing((subject) =>
      evenPhases(8).every((phase) => {
        const { body, equipment } = sceneAt(subject, phase);
        return lowestOf(body) > Math.min(0, lowestOf(equipment) / 2) - TOLERANCE_CM;
      }),
    ),
  ).toEqual([]);
});

test('every loop moves, and ends where it began', () => {
  const furthest = ({ motion }: typeof coaching, phase: number) => {
    const start = jointsOf(solve(motion.poseAt(0)));
    return Math.max(
      ...jointsOf(solve(motion.poseAt(phase))).map((joint, index) =>
        distance(joint, start[index]!),
      ),
    );
  };
  expect(failing((subject) => furthest(subject, 0.9999) < 0.5)).toEqual([]);
  expect(failing((subject) => evenPhases(5).some((phase) => furthest(subject, phase) > 3))).toEqual(
    [],
  );
});

test('an exercise with a load shows it', () => {
  const unloaded = exercises
    .filter(({ load }) => load !== 'none')
    .filter(
      ({ id }) => !sceneAt(subjects.get(id)!, 0).equipment.some(({ colour }) => colour === LOAD),
    );
  expect(unloaded.map(({ id }) => id)).toEqual([]);
});
