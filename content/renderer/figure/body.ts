import type { Exercise, Muscle } from '@gym/domain/contracts/exercises';
import {
  ball,
  type Coat,
  type Patch,
  type Section,
  sectionsAlong,
  softened,
  type Solid,
} from '../geometry/solids';
import * as v from '../geometry/vector';
import { HAIR, HELPING, KIT, SKIN, WORKING } from '../palette';
import { HAIRLINE, MUSCLES, type Part, shapeOf, SHORTS, SOLES } from './anatomy';
import { ANKLE_TO_BALL } from './pose';
import { type Chain, footOf, type Skeleton } from './skeleton';

export type Highlight = Pick<Exercise, 'muscles' | 'secondaryMuscles'>;

// prettier-ignore
const FIST = softened([[-6, 0, 0], [-5.8, 2.4, 2.4], [-2, 4.5, 4], [2.5, 4.6, 4], [4.2, 2.4, 2.2], [4.3, 0, 0]]);
// prettier-ignore
const OPEN_HAND = softened([[-4, 0, 0], [-3.8, 2.4, 2.6], [1, 2.6, 4.4], [8, 1.6, 4.3, -1], [13, 1, 2.6, -1.6], [13.2, 0, 0, -1.6]]);

const reflected = ([from, to, around, halfWidth]: Patch): Patch => [
  from,
  to,
  (360 - around) % 360,
  halfWidth,
];

function coatsOf(part: Part, { muscles, secondaryMuscles }: Highlight, side: number): Coat[] {
  const patchesOf = (list: Muscle[]): Coat['patches'] =>
    list
      .flatMap((muscle) => MUSCLES[muscle][part] ?? [])
      .map((patch) => (side > 0 ? reflected(patch) : patch));
  return [
    { colour: KIT, patches: SHORTS[part] ?? [] },
    { colour: HAIR, patches: HAIRLINE[part] ?? [] },
    { colour: SKIN, patches: SOLES[part] ?? [] },
    { colour: HELPING, patches: patchesOf(secondaryMuscles) },
    { colour: WORKING, patches: patchesOf(muscles) },
  ].filter((coat) => coat.patches.length > 0);
}

function torsoSections({ spineAt, pose }: Skeleton): Section[] {
  return shapeOf('torso').map(([along, depth, width, shift = 0]) => {
    const frame = spineAt(along);
    const shrug = (pose.shrug ?? 0) * v.clamp((along - 30) / 18) * v.clamp((62 - along) / 10);
    return {
      along,
      centre: v.within(frame, [shift, shrug, 0]),
      front: v.scale(frame.forward, depth),
      side: v.scale(frame.right, width),
    };
  });
}

function hand({ joint, end, hinge, aim }: Chain): Solid {
  const forearm = v.direction(joint, end);
  const flatAgainst = aim.fingers && Math.abs(aim.fingers[1]) > 0.9 ? v.scale(v.FORWARD, -1) : v.UP;
  const sections = aim.fingers
    ? sectionsAlong(end, v.unit(aim.fingers), flatAgainst, OPEN_HAND)
    : sectionsAlong(end, forearm, hinge, FIST);
  return { sections, outline: 'round', colour: SKIN };
}

/** The figure's skin over a solved skeleton, with its working muscles marked. */
export function bodyOf(skeleton: Skeleton, highlight: Highlight): Solid[] {
  const solid = (part: Part, sections: Section[], side = 0): Solid => ({
    sections,
    outline: 'smooth',
    colour: part === 'shoe' || part === 'toe' ? KIT : SKIN,
    coats: coatsOf(part, highlight, side),
  });
  const placed = (part: Part, start: v.Vec, axis: v.Vec, front: v.Vec, side = 0): Solid =>
    solid(part, sectionsAlong(start, axis, front, shapeOf(part)), side);
  const bone = (part: Part, from: v.Vec, to: v.Vec, hinge: v.Vec, side: number): Solid => {
    const axis = v.direction(from, to);
    return placed(part, from, axis, v.cross(hinge, axis), side);
  };
  const arm = (chain: Chain): Solid[] => {
    const hinge = v.scale(chain.hinge, -1);
    return [
      bone('upperArm', chain.root, chain.joint, hinge, chain.side),
      bone('forearm', chain.joint, chain.end, hinge, chain.side),
      hand(chain),
    ];
  };
  const leg = (chain: Chain): Solid[] => {
    const foot = footOf(chain, skeleton.pose.turn);
    // Toes stay flat on the floor as the heel lifts, until the foot turns over.
    const { heel, planted } = chain.aim;
    const toes = v.turned(foot, 'right', v.clamp(Math.min(heel, 160 - heel), 0, 80) * planted);
    return [
      bone('thigh', chain.root, chain.joint, chain.hinge, chain.side),
      bone('shin', chain.joint, chain.end, chain.hinge, chain.side),
      placed('shoe', foot.origin, foot.forward, foot.up),
      placed('toe', v.within(foot, [ANKLE_TO_BALL - 1, -5.2, 0]), toes.forward, toes.up),
    ];
  };
  const { head } = skeleton;
  return [
    solid('torso', torsoSections(skeleton)),
    placed('head', head.origin, head.up, head.forward),
    ball(v.within(head, [10.1, 7.8, 0]), 1.7, SKIN),
    ...[-1, 1].map((side) => ball(v.within(head, [0.6, 9.4, 7.2 * side]), 1.9, SKIN)),
    ...skeleton.arms.flatMap(arm),
    ...skeleton.legs.flatMap(leg),
  ];
}
