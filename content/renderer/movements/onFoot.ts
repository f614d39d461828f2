import { at, hanging, swung } from '../figure/limbs';
import type { Change } from '../figure/motion';
import { slab } from '../geometry/solids';
import { RUBBER } from '../palette';
import { treadmill } from '../props/cardioMachines';
import { passingGround } from '../props/furniture';
import { pushSled } from '../props/machines';
import { dumbbells, kettlebells, wornBackpack } from '../props/weights';
import { demo, type Demonstration, type Prop } from '../scene';
import { type Gait, RUN, stride, travelOf, WALK } from './gait';
import type { Area } from './stances';

function onPath(gait: Gait, carrying: Change = {}, ...props: Prop[]): Demonstration {
  const { slope } = gait;
  const path = slab([-100, -1.5 - 100 * slope, 0], [100, -1.5 + 100 * slope, 0], [3, 70], RUBBER);
  return demo(
    [slope ? 4 : 22],
    stride(gait, carrying),
    [{ ...path, isFlooring: true }],
    passingGround(travelOf(gait), slope),
    ...props,
  );
}

const onTreadmill = (gait: Gait): Demonstration =>
  demo(
    [-18],
    stride(gait),
    treadmill(gait.slope),
    passingGround(travelOf(gait), gait.slope, 76, 50),
  );

const FAST: Gait = {
  ...RUN,
  seconds: 0.71,
  lands: 22,
  leaves: -52,
  contact: 0.32,
  footLift: 40,
  hips: 88,
  lean: 11,
  armSwing: 46,
};
const CARRY: Gait = {
  ...WALK,
  seconds: 1.25,
  lands: 21,
  leaves: -33,
  hips: 91.2,
  bounce: 1,
  lean: 0,
  armSwing: 6,
};
const TIGHTROPE: Gait = {
  ...CARRY,
  seconds: 2.5,
  lands: 14,
  leaves: -18,
  pushOff: 22,
  hips: 91.4,
  bounce: 0.4,
  track: 2.5,
  armSwing: 0,
};
const DRIVE: Gait = {
  ...WALK,
  seconds: 1.42,
  lands: -4,
  leaves: -70,
  pushOff: 62,
  footLift: 11,
  hips: 78,
  bounce: 0.8,
  lean: 62,
  armSwing: 0,
  track: 11,
};

export const onFoot = {
  'brisk-walk': onPath({ ...WALK, seconds: 1, elbows: 72, armSwing: 30 }),
  'pack-walk': onPath({ ...WALK, lean: 8 }, {}, wornBackpack),
  'easy-run': onPath(RUN),
  'tempo-run': onPath(FAST),
  'hill-run': onPath({
    ...RUN,
    lands: 20,
    leaves: -38,
    slope: 0.18,
    hips: 86,
    lean: 15,
    armSwing: 44,
  }),
  'treadmill-walk': onTreadmill({ ...WALK, slope: 0.07, lean: 6, hips: 89.6 }),
  'treadmill-run': onTreadmill(RUN),
  'treadmill-intervals': onTreadmill(FAST),
  'farmers-carry': onPath(CARRY, { arms: hanging(0, 9) }, dumbbells('neutral')),
  'suitcase-carry': {
    ...onPath(CARRY, { arms: [hanging(0, 12), swung(24, 90)] }, kettlebells('right')),
    view: [46],
  },
  'heel-to-toe-walk': { ...onPath(TIGHTROPE, { arms: swung(62, 90) }), view: [42] },
  'sled-push': demo(
    [14],
    stride(DRIVE, { arms: at(101, 96, 23) }),
    pushSled(101),
    passingGround(travelOf(DRIVE), 0, 110),
  ),
} satisfies Area;
