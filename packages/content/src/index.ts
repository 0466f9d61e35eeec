export * from "./catalog/hands";
export * from "./catalog/letters";
export type { Hand, Letter, LetterPart, Stroke } from "./catalog/schemas";
export * from "./coach";
