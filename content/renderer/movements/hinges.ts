import { at, foot, hanging, near, swung } from '../figure/limbs';
import { type Change, lasting, type Motion, rep, sequence, shownAt, sweep } from '../figure/motion';
import type { Pose } from '../figure/pose';
import { slab } from '../geometry/solids';
import { cos, lerp, sin } from '../geometry/vector';
import { LOAD, PAD } from '../palette';
import { bandRoundNeck, bandUnderFeet } from '../props/bands';
import { beam, benchAcross, chair, mat, post } from '../props/furniture';
import { roller } from '../props/machines';
import {
  barbell,
  dumbbells,
  FULL_PLATE,
  heldBackpack,
  kettlebells,
  sharedDumbbell,
  sharedKettlebell,
  trapBar,
} from '../props/weights';
import { demo } from '../scene';
import { type Area, CROSSED, HINGED, ON_HIPS, RACKED, standing, SUPINE } from './stances';

type Arms = Pose['arms'];

const hinge = (top: Arms, bottom = top): Motion =>
  rep(
    standing({ arms: top }),
    { at: [-13, 90.6, 0], lean: 36, nod: -6 },
    { ...HINGED, arms: bottom },
  );

/** The load slides down the thighs, so the arms swing back as the trunk tips. */
const romanian = (clearance: number, out: number): Motion =>
  rep(
    standing({ arms: hanging(clearance, out) }),
    { at: [-13, 90.6, 0], lean: 36, nod: -6, arms: hanging(clearance - 17, out) },
    { ...HINGED, arms: hanging(clearance - 24, out) },
  );

function oneLegHinge(arms: Arms): Motion {
  const support = foot(0, 6);
  return lasting(
    3.6,
    rep(standing({ at: [0, 92.5, 2], arms, legs: [support, swung(4, 0, 40)] }), {
      at: [-11, 90.5, 2],
      lean: 78,
      nod: -10,
      legs: [support, swung(-2, 0, 5)],
    }),
  );
}

/** From the floor, through the knees, to standing tall. */
function pull(floor: Change, lockout: Arms): Motion {
  const start = standing({ nod: -16, ...floor });
  const knees: Change = { at: [-21, 82, 0], lean: (start.lean ?? 0) * 0.76 };
  return shownAt(
    0.14,
    lasting(3.4, rep(start, knees, { at: [0, 92.6, 0], lean: 0, nod: 0, arms: lockout })),
  );
}

const WIDE = foot(0, 21, { toeOut: 14, flare: 14 });
const BACKSWING = standing({
  at: [-24, 81, 0],
  lean: 68,
  nod: -22,
  arms: swung(36, -26, 0),
  legs: WIDE,
});
const SNAP = standing({ at: [-3, 91.5, 0], lean: 10, arms: swung(32, -26, 0), legs: WIDE });
const FLOAT = standing({ at: [1, 92, 0], lean: -3, arms: swung(84, -14, 0), legs: WIDE });
const FREE_ARM = swung(22, 100);

function bridge(arms: Arms, legs: Pose['legs'] = foot(38, 12)): Motion {
  return rep({ ...SUPINE, at: [-48, 13, 0], pivot: 48, arms, legs }, { lean: -114, nod: 40 });
}

function hipThrust(arms: Arms, legs: Pose['legs'] = foot(43, 15), seat = 0): Motion {
  return rep(
    { at: [-40, 53 + seat, 0], pivot: 40, lean: -46, nod: 8, arms, legs },
    { lean: -90, nod: 32 },
  );
}

const backExtension = sweep((effort) => {
  const lean = lerp(125, 45, effort);
  return {
    at: [0, 88, 0],
    lean,
    arms: CROSSED,
    legs: at(-84.6 * sin(45), 88 - 84.6 * cos(45), 9, {
      heel: 45,
      joint: [cos(lean - 45), sin(lean - 45), 0],
    }),
  };
});

export const hinges = {
  'hip-hinge': demo([-14], hinge(CROSSED)),
  'single-leg-deadlift': demo([-12], oneLegHinge(hanging(4, 3))),
  'band-good-morning': demo([18], hinge(near(15, -3, 12, { joint: [0, -1, 0.3] })), bandRoundNeck),
  'band-deadlift': demo(
    [24],
    pull({ at: [-27, 72, 0], lean: 58, arms: hanging(0, 5) }, hanging(6, 7)),
    bandUnderFeet,
  ),
  'backpack-romanian-deadlift': demo([16], romanian(21, -5), heldBackpack),
  'dumbbell-romanian-deadlift': demo([20], romanian(17, 0), dumbbells('across')),
  'dumbbell-single-leg-deadlift': demo(
    [18],
    oneLegHinge([ON_HIPS, hanging(6, 3)]),
    dumbbells('neutral', 'left'),
  ),
  'kettlebell-deadlift': demo(
    [32],
    pull({ at: [-29, 66, 0], lean: 62, arms: hanging(-5, -14), legs: WIDE }, hanging(19, -14)),
    sharedKettlebell('hanging'),
  ),
  'kettlebell-swing': demo(
    [22],
    sequence(
      1,
      [0.35, SNAP, 'speeding'],
      [0.45, FLOAT, 'slowing'],
      [0.45, SNAP, 'speeding'],
      [0.4, BACKSWING, 'slowing'],
    ),
    sharedKettlebell('swung'),
  ),
  'kettlebell-clean': demo(
    [42],
    sequence(
      1,
      [0.4, { ...SNAP, arms: [near(26, -42, 8), FREE_ARM] }, 'speeding'],
      [0.35, { ...FLOAT, arms: [RACKED, FREE_ARM] }, 'slowing'],
      [0.7, { ...FLOAT, arms: [RACKED, FREE_ARM] }],
      [0.4, { ...SNAP, arms: [near(28, -46, 6), FREE_ARM] }, 'speeding'],
      [0.5, { ...BACKSWING, arms: [swung(42, -26, 0), FREE_ARM] }, 'slowing'],
    ),
    kettlebells('right'),
  ),
  deadlift: demo(
    [44],
    pull({ at: [-29, 61.6, 0], lean: 62, arms: hanging(-1, 6) }, hanging(12, 6)),
    barbell(FULL_PLATE),
  ),
  'trap-bar-deadlift': demo(
    [55, 14],
    pull({ at: [-27, 52.8, 0], lean: 50, arms: hanging(-4, 10.5) }, hanging(4, 10.5)),
    trapBar,
  ),
  'romanian-deadlift': demo([-46], romanian(13, 5), barbell()),
  'back-extension': demo([-10], backExtension, [
    slab([-12, 56, 0], [6, 74, 0], [8, 42], PAD),
    slab([-74, 28, 0], [-50, 4, 0], [3, 44], PAD),
    roller([-61, 41, 0], LOAD),
    beam([-58, 6, 0], [0, 60, 0]),
    beam([-66, 2.8, 0], [0, 2.8, 0]),
    ...post([0, 60, 0], 56),
  ]),
  'glute-bridge': demo([14, 12], bridge(SUPINE.arms), mat(-96, 70)),
  'single-leg-glute-bridge': demo(
    [14, 12],
    bridge(SUPINE.arms, [foot(38, 9), swung(28, 0, 4)]),
    mat(-96, 70),
  ),
  'single-leg-hip-thrust': demo(
    [16],
    hipThrust(CROSSED, [foot(43, 9), swung(72, 0, 88)], 3),
    chair(-66),
  ),
  'dumbbell-glute-bridge': demo(
    [20, 14],
    bridge(near(18, -45, 17, { flare: 60 })),
    mat(-96, 70),
    sharedDumbbell('across'),
  ),
  'dumbbell-hip-thrust': demo(
    [24, 14],
    hipThrust(near(19, -44, 17, { flare: 50 })),
    benchAcross(-58),
    sharedDumbbell('across'),
  ),
  'hip-thrust': demo(
    [48, 18],
    hipThrust(near(13.5, -45, 31, { flare: 40 })),
    benchAcross(-58),
    barbell(21),
  ),
} satisfies Area;
