export const GENERAL_EXAMPLE_QUESTIONS = [
  "Why do my upstrokes catch?",
  "My thick line splits in two",
  "How do I keep an even slant?",
];

/** Offered with an attached stroke; they suit every hand and tool. */
export const STROKE_EXAMPLE_QUESTIONS = [
  "What should I avoid in this stroke?",
  "What angle is this stroke?",
  "Which letters does this stroke build?",
];
