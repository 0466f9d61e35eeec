import {
  getDistance,
  type Point,
  type PointerSample,
} from "@ductus/stroke-engine";

export interface PointerPosition extends Point {
  id: number;
}

export interface StrokeListener {
  /** Returns false to reject a stroke. Asked only for a lone pointer, whose tool is known. */
  acceptsTool(isStylus: boolean): boolean;
  /** A rejected pointer moved as far as a deliberate stroke does. */
  onStrokeRejected(): void;
  onSample(sample: PointerSample): void;
  /** The samples so far came from a resting palm. */
  onStrokeDiscarded(): void;
  onStrokeEnd(samples: PointerSample[], isInterrupted: boolean): void;
}

/** A resting palm wanders less than this; a pointer that moves further is writing. */
const WRITING_DISTANCE_PT = 10;
const DELIBERATE_DISTANCE_PT = 40;

function getReach(samples: readonly PointerSample[]): number {
  return getDistance(samples[0], samples[samples.length - 1]);
}

/** Picks the one writing pointer among the touches on a canvas, and reports its strokes. */
export class PointerTracker {
  /** The samples of each pointer that may write. A pointer absent from here is ignored until it lifts. */
  private readonly candidates = new Map<number, PointerSample[]>();
  private writerId: number | null = null;
  private isWriterCertain = false;
  private pointerCount = 0;
  private pressure: number | null = null;
  private isStylus = false;

  constructor(private readonly listener: StrokeListener) {}

  /** Touch events carry no tool or pressure, so both arrive here from the pan events beside them. */
  setTool(isStylus: boolean, pressure: number | null): void {
    this.isStylus = isStylus;
    this.pressure = pressure;
  }

  addPointer({ id, x, y }: PointerPosition, t: number): void {
    // The same pointer cannot land twice: its lift was lost.
    if (this.candidates.has(id)) this.removeAllPointers();
    this.pointerCount++;
    if (this.isWriterCertain) return;
    this.discardStroke();
    this.candidates.set(id, [{ x, y, t, pressure: this.pressure }]);
  }

  movePointer({ id, x, y }: PointerPosition, t: number): void {
    const samples = this.candidates.get(id);
    if (!samples) return;
    const sample = { x, y, t, pressure: this.pressure };
    samples.push(sample);
    const reach = getReach(samples);

    if (id === this.writerId) {
      this.listener.onSample(sample);
    } else if (
      this.pointerCount > 1
        ? reach >= WRITING_DISTANCE_PT
        : this.listener.acceptsTool(this.isStylus)
    ) {
      this.startStroke(id, samples);
    } else if (reach >= DELIBERATE_DISTANCE_PT) {
      this.candidates.delete(id);
      this.listener.onStrokeRejected();
    }

    if (
      id === this.writerId &&
      !this.isWriterCertain &&
      reach >= WRITING_DISTANCE_PT
    ) {
      this.isWriterCertain = true;
      this.candidates.clear();
      this.candidates.set(id, samples);
    }
  }

  removePointer(id: number): void {
    const samples = this.candidates.get(id);
    // Beside a palm that is already ignored, the only candidate is the pen.
    const isTap =
      samples && this.writerId === null && this.candidates.size === 1;
    if (
      isTap &&
      (this.pointerCount > 1 || this.listener.acceptsTool(this.isStylus))
    )
      this.startStroke(id, samples);
    this.pointerCount = Math.max(this.pointerCount - 1, 0);
    if (id === this.writerId) this.endStroke();
    else this.candidates.delete(id);
  }

  /** Ends the stroke in progress. Pointers still down are ignored until they land again. */
  removeAllPointers(): void {
    this.endStroke();
    this.pointerCount = 0;
    // The next touch can arrive before its own pan event, and must not inherit a reading.
    this.pressure = null;
  }

  /** As `removeAllPointers`, when the learner did not lift. A stroke that had barely begun is discarded. */
  interruptStroke(): void {
    if (!this.isWriterCertain) this.discardStroke();
    this.endStroke(true);
    this.removeAllPointers();
  }

  private discardStroke(): void {
    if (this.writerId === null) return;
    this.writerId = null;
    this.listener.onStrokeDiscarded();
  }

  private startStroke(id: number, samples: readonly PointerSample[]): void {
    this.writerId = id;
    for (const sample of samples) this.listener.onSample(sample);
  }

  private endStroke(isInterrupted = false): void {
    const samples =
      this.writerId === null ? undefined : this.candidates.get(this.writerId);
    this.candidates.clear();
    this.writerId = null;
    this.isWriterCertain = false;
    if (samples) this.listener.onStrokeEnd(samples, isInterrupted);
  }
}
