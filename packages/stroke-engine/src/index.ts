export { type Bounds, getBounds, type Size } from "./geometry/bounds";
export { formatPolyline } from "./geometry/formatPolyline";
export {
  getAngleDirection,
  getArcLengths,
  getDirection,
  getDistance,
  getLength,
  type Point,
  translatePoint,
} from "./geometry/point";
export { clamp } from "./geometry/scalar";
export {
  buildGridLines,
  countMeasureSteps,
  type GridLines,
  type RuleName,
} from "./grid/buildGridLines";
export {
  buildExemplarPath,
  buildExemplarPieces,
} from "./guide/buildExemplarPieces";
export { type FitOptions, fitGuides, getInkBounds } from "./guide/fitGuides";
export {
  relocatePoint,
  sampleGuide,
  transformGuide,
} from "./guide/sampleGuide";
export type * from "./guide/types";
export {
  createNib,
  DEFAULT_SENSITIVITY,
  getNibWidth,
  type Nib,
} from "./ink/createNib";
export {
  appendInkSample,
  buildInkPath,
  createInkState,
  getInkPath,
  type InkState,
} from "./ink/inkState";
export { isPressureConstant } from "./ink/isPressureConstant";
export { combinePartResults } from "./scoring/letter/combinePartResults";
export { scoreLetterStroke } from "./scoring/letter/scoreLetterStroke";
export { isGuideMatch } from "./scoring/match/isGuideMatch";
export { scoreAttempt } from "./scoring/scoreAttempt";
export { START_HALO_RADIUS_PT } from "./scoring/shape/isFaultVisible";
export { measureSlantDeg } from "./scoring/slant/measureSlantDeg";
export {
  type AttemptInput,
  type AttemptResult,
  type Fault,
  type FaultCode,
  faultCodes,
  type LetterResult,
  type LetterStrokeInput,
} from "./scoring/types";
export type * from "./types";
