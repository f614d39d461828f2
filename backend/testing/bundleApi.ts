import { bundleForNode } from '../../scripts/support/bundle';
import { API_BUNDLE } from './apiProcess';

/** Call once before `startApiProcess`: a bundle starts much sooner than the sources do. */
export const bundleApi = () => bundleForNode({ main: 'backend/main.ts' }, API_BUNDLE);
