import { cos, FORWARD, sin, type Vec } from '../geometry/vector';
import { ANKLE_HEIGHT, ANKLE_TO_BALL, type Limb, type LimbStyle } from './pose';

const ANKLE_TO_HEEL = 5;

/** A grip or an ankle at a fixed place in the room. */
export function at(x: number, y: number, out: number, style?: LimbStyle): Limb {
  return { kind: 'world', to: [x, y, out], ...style };
}

/** A grip measured from between the shoulders, or an ankle from between the hips. It moves with them. */
export function near(forward: number, up: number, out: number, style?: LimbStyle): Limb {
  return { kind: 'body', to: [forward, up, out], ...style };
}

/** A straight limb that hangs from its joint however the body leans, drawn aside by these distances. */
export function hanging(forward = 0, out = 5, style?: LimbStyle): Limb {
  return { kind: 'hanging', to: [forward, 0, out], ...style };
}

/**
 * A limb raised from the body's side (90 is level, 180 overhead) in a plane `out` from straight
 * ahead (90 is sideways), bent at the elbow or knee, and rotated outwards about its upper bone.
 */
export function swung(raise: number, out = 0, bend = 4, rotate = 0, style?: LimbStyle): Limb {
  return { kind: 'angles', raise, out, bend, rotate, ...style };
}

/** Where the ankle is, forward and up, when the foot has rocked on a point `rocker` ahead of it. */
export function ankleOver(heel: number, rocker: number = ANKLE_TO_BALL): [number, number] {
  return [
    rocker * (1 - cos(heel)) + ANKLE_HEIGHT * sin(heel),
    rocker * sin(heel) + ANKLE_HEIGHT * cos(heel),
  ];
}

/** A foot on a surface. It rocks on its ball as the heel lifts, and on its heel as the toes lift. */
export function foot(x: number, out = 11, style: LimbStyle & { y?: number } = {}): Limb {
  const { y = 0, heel = 0, ...rest } = style;
  const [forward, up] = ankleOver(heel, heel < 0 ? -ANKLE_TO_HEEL : ANKLE_TO_BALL);
  return at(x + forward, y + up, out, { heel, toeOut: heel > 45 ? 0 : 7, ...rest });
}

/** An open hand on a surface. */
export function palm(x: number, out = 22, y = 0, flare = 25, fingers: Vec = FORWARD): Limb {
  return at(x, y + 3.5, out, { flare, fingers });
}
