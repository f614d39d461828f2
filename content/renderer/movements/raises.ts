import { near, swung } from '../figure/limbs';
import { lasting, type Motion, rep, shownAt } from '../figure/motion';
import type { Limb, Pose } from '../figure/pose';
import { bandBetweenHands, bandFrom, bandUnderFeet } from '../props/bands';
import { cable, cablePair, weightStack } from '../props/cables';
import { door, mat, seatWithBack, wall } from '../props/furniture';
import { flyArms } from '../props/machines';
import { dumbbells } from '../props/weights';
import { demo } from '../scene';
import { BENCH, ON_BENCH, UPRIGHT_SEAT } from './presses';
import { type Area, HINGED, PRONE, STAGGERED, STANDING } from './stances';

/** An arm level with the chest, `out` degrees from straight ahead, as if round a barrel. */
const hugging = (out: number, bend = 26): Limb => swung(86, out, bend, -90);

const armsOnly = (body: Pose, from: Limb, to: Limb): Motion =>
  rep({ ...body, arms: from }, { arms: to });
const fly = (body: Pose): Motion => shownAt(0.16, armsOnly(body, hugging(92), hugging(2)));
const lateralRaise = armsOnly(STANDING, swung(9, 76, 12, -76), swung(88, 80, 14, -80));

export const raises = {
  'dumbbell-fly': demo([62, 28], fly(ON_BENCH), BENCH, dumbbells('alongSpine')),
  'cable-fly': demo([62], fly(STAGGERED), ...cablePair(-64, 142, 92)),
  'pec-deck': demo(
    [58],
    fly(UPRIGHT_SEAT),
    seatWithBack(UPRIGHT_SEAT),
    flyArms(152, -46),
    weightStack(-46, 0, 152),
  ),
  'band-fly': demo([52, 14], fly(STAGGERED), door(-84), bandFrom([-83, 128, 0])),
  'lateral-raise': demo([70], lateralRaise, dumbbells('pointingAhead')),
  'band-lateral-raise': demo([70], lateralRaise, bandUnderFeet),
  'rear-delt-fly': demo(
    [58, 20],
    armsOnly(HINGED, swung(74, 4, 16, -90), hugging(88, 16)),
    dumbbells('alongSpine'),
  ),
  'face-pull': demo(
    [-34],
    armsOnly(
      { ...STAGGERED, lean: -2 },
      near(59, 12, 7, { joint: [0, -0.2, 1] }),
      near(12, 22, 24, { joint: [-0.3, -0.2, 1] }),
    ),
    cable([104, 160, 0], [122, 0], 'rope'),
  ),
  'band-pull-apart': demo(
    [62, 14],
    armsOnly(STANDING, hugging(4, 5), hugging(77, 5)),
    bandBetweenHands,
  ),
  'prone-y-raise': demo(
    [76, 24],
    shownAt(
      0.25,
      armsOnly(
        { ...PRONE, curl: -8 },
        near(14, 52, 48, { joint: [-1, 0, 0.4] }),
        near(-14, 52, 48, { joint: [-1, 0, 0.4] }),
      ),
    ),
    mat(-108, 110, 110),
  ),
  'wall-slide': demo(
    [64],
    lasting(
      3.6,
      shownAt(
        0.22,
        armsOnly({ ...STANDING, at: [-8, 91, 0] }, swung(52, 100, 118), swung(152, 108, 22)),
      ),
    ),
    wall(-22, 212, 150),
  ),
} satisfies Area;
