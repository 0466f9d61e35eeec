import { splitList, splitStems } from "@ductus/content";

export interface PhraseMatch<Value> {
  values: Value[];
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Finds listed phrases in a sequence of stems. */
export class PhraseTable<Value> {
  private readonly valuesByPhrase = new Map<string, Value[]>();
  private readonly maxLengthByFirstStem = new Map<string, number>();

  /** Each entry pairs a comma-separated list of phrases with their value. */
  constructor(entries: [phrases: string, value: Value][]) {
    for (const [phrases, value] of entries) {
      for (const stems of splitList(phrases).map(splitStems)) {
        const key = stems.join(" ");
        const values = this.valuesByPhrase.get(key) ?? [];
        if (!values.includes(value)) values.push(value);
        this.valuesByPhrase.set(key, values);
        const maxLength = this.maxLengthByFirstStem.get(stems[0]) ?? 0;
        this.maxLengthByFirstStem.set(
          stems[0],
          Math.max(maxLength, stems.length),
        );
      }
    }
  }

  /** Returns matches from left to right, the longest at each index, without overlap. */
  findMatches(stems: string[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    for (let index = 0; index < stems.length;) {
      const match = this.findLongestMatch(stems, index);
      if (match) matches.push(match);
      index = match?.endIndex ?? index + 1;
    }
    return matches;
  }

  hasMatch(stems: string[]): boolean {
    return this.findMatches(stems).length > 0;
  }

  findValues(stems: string[]): Value[] {
    return [
      ...new Set(this.findMatches(stems).flatMap(({ values }) => values)),
    ];
  }

  /** Returns `stems` without the matched phrases. */
  removeMatches(stems: string[]): string[] {
    const matches = this.findMatches(stems);
    return stems.filter((_, index) =>
      matches.every(
        ({ startIndex, endIndex }) => index < startIndex || index >= endIndex,
      ),
    );
  }

  private findLongestMatch(
    stems: string[],
    startIndex: number,
  ): PhraseMatch<Value> | undefined {
    const maxLength = this.maxLengthByFirstStem.get(stems[startIndex]);
    if (maxLength === undefined) return undefined;
    const maxEndIndex = Math.min(startIndex + maxLength, stems.length);
    for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex--) {
      const values = this.valuesByPhrase.get(
        stems.slice(startIndex, endIndex).join(" "),
      );
      if (values) return { values, startIndex, endIndex };
    }
    return undefined;
  }
}
