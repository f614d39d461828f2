import { at, foot, hanging, near, palm } from '../figure/limbs';
import { type Motion, rep, shownAt } from '../figure/motion';
import type { Limb, Pose } from '../figure/pose';
import { slab } from '../geometry/solids';
import { UP, type Vec } from '../geometry/vector';
import { PAD } from '../palette';
import { bandFrom } from '../props/bands';
import { cable, weightStack } from '../props/cables';
import {
  door,
  doorFrame,
  fixedBar,
  flatBench,
  rings,
  seat,
  spinePad,
  table,
} from '../props/furniture';
import { levers } from '../props/machines';
import { barbell, dumbbells, heldBackpack, kettlebells } from '../props/weights';
import { demo } from '../scene';
import { type Area, HINGED, inLine, ON_HIPS, SEATED, standing } from './stances';

const TO_RIBS = near(12, -24, 24, { flare: 14 });
const BENT_OVER: Pose = { ...HINGED, at: [-21, 85, 0], lean: 62 };

const row = (body: Pose, from: Limb, to = TO_RIBS): Motion =>
  rep({ ...body, arms: from }, { arms: to });

const oneArmRow = (body: Pose, support: Limb): Motion =>
  rep(
    { ...body, twist: 6, arms: [hanging(2, 3), support] },
    { twist: -8, arms: [TO_RIBS, support] },
  );

const HEELS: Vec = [0, 9.5, 0];

/** Hanging face up under a fixed grip, pulling the chest to it. */
const bodyRow = (grip: Limb, low: number, high: number): Motion =>
  rep(inLine(HEELS, low, grip, true), inLine(HEELS, high, grip, true));

const CHEST_DOWN: Pose = {
  at: [0, 76, 0],
  lean: 56,
  nod: -8,
  arms: hanging(),
  legs: foot(-66, 16, { heel: 50 }),
};
const ON_CABLE_BENCH: Pose = {
  at: [0, 48, 0],
  arms: hanging(),
  legs: at(74, 28, 12, { heel: -60 }),
};
const AT_CHEST_PAD: Pose = { ...SEATED, lean: 8, legs: foot(34, 20, { flare: 16 }) };
const LEANING_BACK = standing({ at: [0, 8, 0], pivot: -84.9, legs: foot(0, 10) });

export const rows = {
  'doorway-row': demo(
    [-34],
    shownAt(
      0.2,
      rep({ ...LEANING_BACK, lean: -17, arms: at(18, 120, 31, { flare: 25 }) }, { lean: -3 }),
    ),
    doorFrame(20),
  ),
  'one-arm-doorway-row': demo(
    [-30],
    shownAt(
      0.16,
      rep(
        standing({
          at: [-30, 72, 0],
          lean: -6,
          arms: [at(23, 108, 22), ON_HIPS],
          legs: foot(8, 13),
        }),
        { at: [-8, 82, 0], lean: 4 },
      ),
    ),
    doorFrame(26, 27),
  ),
  'table-row': demo(
    [-16, 4],
    bodyRow(at(-108, 76, 28, { flare: 35 }), 21, 53),
    table(-106, -10, 78),
  ),
  'band-row': demo(
    [-26],
    row(standing({ at: [-4, 90, 0] }), near(59, -14, 10)),
    door(118),
    bandFrom([117, 116, 0]),
  ),
  'backpack-row': demo(
    [-18],
    row(BENT_OVER, hanging(4, -2), near(27, -8, 16.5, { flare: 35 })),
    heldBackpack,
  ),
  'dumbbell-bent-over-row': demo([-24], row(BENT_OVER, hanging(0, 3)), dumbbells('neutral')),
  'one-arm-dumbbell-row': demo(
    [-16, 14],
    oneArmRow(
      {
        at: [0, 89, 0],
        lean: 72,
        nod: -10,
        arms: hanging(),
        legs: [foot(-6, 22), at(-40, 49.5, 12, { heel: 150 })],
      },
      palm(52, 14, 42, 5),
    ),
    flatBench(-46, 74, 42, -13),
    dumbbells('neutral', 'right'),
  ),
  'chest-supported-row': demo(
    [-22, 14],
    row(CHEST_DOWN, hanging(0, 6), near(11, -20, 27)),
    spinePad(CHEST_DOWN, 1, [-10, 50]),
    dumbbells('neutral'),
  ),
  'kettlebell-row': demo(
    [-14],
    oneArmRow(
      {
        at: [-16, 78, 0],
        lean: 58,
        nod: -10,
        arms: hanging(),
        legs: [foot(-62, 13, { heel: 25 }), foot(22, 13)],
      },
      at(34, 62, 4, { joint: [0.2, -1, 0.3] }),
    ),
    kettlebells('right'),
  ),
  'barbell-row': demo(
    [-48, 14],
    row(BENT_OVER, hanging(-3, 8), near(14, -22, 26.5, { flare: 25 })),
    barbell(),
  ),
  'seated-cable-row': demo(
    [-22],
    rep(
      { ...ON_CABLE_BENCH, lean: 12, arms: at(64, 70, 6) },
      { lean: -6, arms: at(17, 70, 9, { flare: 35 }) },
    ),
    flatBench(-26, 50, 38),
    [slab([78, 15, 0], [96, 46, 0], [4, 46], PAD)],
    cable([112, 58, 0], [130, 0], 'rope'),
  ),
  'machine-row': demo(
    [-32],
    row(AT_CHEST_PAD, at(64, 90, 24), at(18, 82, 28, { flare: 18 })),
    seat(AT_CHEST_PAD, 16),
    spinePad(AT_CHEST_PAD, 1, [18, 46]),
    levers([58, 160, 28], 92, UP),
    weightStack(92, 0, 160),
  ),
  'inverted-row': demo(
    [-32, 8],
    bodyRow(at(-101, 90, 30, { flare: 40 }), 38, 68),
    fixedBar(-101, 90),
  ),
  'ring-row': demo([20], bodyRow(at(-92, 100, 26, { flare: 25 }), 51, 82), rings(-72, 165)),
} satisfies Area;
