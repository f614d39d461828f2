import { near, swung } from '../figure/limbs';
import { rep, shownAt, sweep } from '../figure/motion';
import { cos, lerp, sin } from '../geometry/vector';
import { bandFrom, bandUnderFeet } from '../props/bands';
import { cable } from '../props/cables';
import { door } from '../props/furniture';
import { dumbbells, sharedDumbbell } from '../props/weights';
import { demo } from '../scene';
import { BENCH, ON_BENCH } from './presses';
import { type Area, standing } from './stances';

const curl = shownAt(
  0.3,
  rep(standing({ arms: swung(8, 35, 12, -25) }), { arms: swung(14, 25, 132, -22) }),
);

const pushdown = shownAt(
  0.26,
  rep(standing({ at: [-6, 91.5, 0], lean: 12, arms: swung(14, 10, 108, -32) }), {
    arms: swung(18, 10, 6, -20),
  }),
);

/** The hands circle the elbows, which stay beside the head. */
const overheadExtension = sweep((effort) => {
  const angle = lerp(-118, -8, effort);
  const grip = near(7 + 30 * sin(angle), 28 + 30 * cos(angle), 5.5, { joint: [1, 0.5, 0.35] });
  return standing({ nod: 10, arms: grip });
});

export const arms = {
  'dumbbell-curl': demo([42], curl, dumbbells('across')),
  'hammer-curl': demo([36], curl, dumbbells('neutral')),
  'cable-curl': demo([26], curl, cable([66, 16, 0], [84, 0], 'bar')),
  'band-curl': demo([40], curl, bandUnderFeet),
  'triceps-pushdown': demo([-20], pushdown, cable([46, 190, 0], [72, 0], 'rope')),
  'band-pushdown': demo([-24], pushdown, door(62), bandFrom([60, 188, 0])),
  'overhead-triceps-extension': demo(
    [14],
    shownAt(0.14, overheadExtension),
    sharedDumbbell('hanging'),
  ),
  'lying-triceps-extension': demo(
    [18, 14],
    shownAt(0.18, rep({ ...ON_BENCH, arms: swung(108, 0, 112) }, { arms: swung(100, 0, 5) })),
    BENCH,
    dumbbells('neutral'),
  ),
} satisfies Area;
