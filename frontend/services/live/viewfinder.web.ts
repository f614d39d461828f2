export { openCamera as openViewfinder } from './devices';
