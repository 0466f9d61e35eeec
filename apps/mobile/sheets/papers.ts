import type { Size } from "@ductus/stroke-engine";

export const PAPER_IDS = ["a4", "letter"] as const;

export type PaperId = (typeof PAPER_IDS)[number];

export interface Paper {
  id: PaperId;
  name: string;
  /** In whole PostScript points, because expo-print on Android takes integers. */
  sizePt: Size;
  sizeMm: Size;
}

const MM_PER_PT = 25.4 / 72;

function createPaper(id: PaperId, name: string, sizePt: Size): Paper {
  const sizeMm = {
    width: sizePt.width * MM_PER_PT,
    height: sizePt.height * MM_PER_PT,
  };
  return { id, name, sizePt, sizeMm };
}

export const papers: Record<PaperId, Paper> = {
  a4: createPaper("a4", "A4", { width: 595, height: 842 }),
  letter: createPaper("letter", "US Letter", { width: 612, height: 792 }),
};
