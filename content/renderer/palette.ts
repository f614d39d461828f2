import type { Colour } from './geometry/solids';

/** The app's page colour, so that a clip has no visible edge. */
export const GROUND = '#0F172A';

export const SKIN: Colour = [236, 241, 248];
export const KIT: Colour = [128, 146, 176];
export const HAIR: Colour = [84, 100, 130];
export const WORKING: Colour = [255, 140, 50];
export const HELPING: Colour = [255, 205, 160];

export const LOAD: Colour = [56, 189, 248];
export const LOAD_DARK: Colour = [14, 140, 208];
export const STEEL: Colour = [186, 199, 216];
export const FRAME: Colour = [104, 121, 148];
export const PAD: Colour = [74, 93, 128];
export const RUBBER: Colour = [54, 69, 97];
