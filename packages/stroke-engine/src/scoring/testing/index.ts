export { getQuantile } from "../statistics";
export { createRandom, drawGaussian } from "./createRandom";
export { placeGuides } from "./placeGuides";
export { runInjections } from "./runInjections";
export { simulateLetter } from "./simulateLetter";
export {
  CAREFUL_FINGER,
  LIGHT_STYLUS,
  SLOPPY_FINGER,
  simulateTrace,
  type Writer,
} from "./simulateTrace";
