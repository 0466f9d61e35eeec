export { type Bounds, getBounds, type Size } from "./geometry/bounds";
export { formatPolyline } from "./geometry/formatPolyline";
export {
  getAngleDirection,
  getArcLengths,
  getDirection,
  getDistance,
  type Point,
  translatePoint,
} from "./geometry/point";
export { clamp } from "./geometry/scalar";
export {
  buildGridLines,
  type GridLines,
  type RuleName,
} from "./grid/buildGridLines";
export {
  buildExemplarPath,
  buildExemplarPieces,
} from "./guide/buildExemplarPieces";
export { type FitOptions, fitGuides, getInkBounds } from "./guide/fitGuides";
export { sampleGuide, transformGuide } from "./guide/sampleGuide";
export type * from "./guide/types";
export { createNib, DEFAULT_SENSITIVITY, type Nib } from "./ink/createNib";
export {
  appendInkSample,
  buildInkPath,
  createInkState,
  getInkPath,
  type InkState,
} from "./ink/inkState";
export { isPressureConstant } from "./ink/isPressureConstant";
export type * from "./types";
