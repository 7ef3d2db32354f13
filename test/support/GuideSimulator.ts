import {
  aimFor,
  applyReading,
  applyTick,
  createGuide,
  guideFaceBox,
  isAutoCaptureDue,
  retryStep,
  startStep,
  YAW_WINDOWS,
  type Angle,
  type DetectedFace,
  type Guide,
  type Instruction,
} from '@semblante/domain';

const TICK_INTERVAL_MS = 100;

/** Returns a face that exactly fills the outline of `angle`, with `overrides` applied. */
export function createFace(angle: Angle, overrides: Partial<DetectedFace> = {}): DetectedFace {
  const yawDeg = YAW_WINDOWS[angle].ideal;
  return { yawDeg, pitchDeg: 0, rollDeg: 0, box: guideFaceBox(angle), ...overrides };
}

/** The same faces in every reading, or a function of the reading's index. */
type FaceSource = DetectedFace[] | ((readingIndex: number) => DetectedFace[]);

/** Drives the guide reducers on a simulated clock, as the Capture screen does. */
export class GuideSimulator {
  guide: Guide;
  /** The first time that auto-capture was due. */
  autoCaptureTimeMs: number | null = null;
  readonly instructionChanges: { timeMs: number; instruction: Instruction }[] = [];
  readonly observedFallbacks = new Set<Guide['fallback']>();
  private timeMs = 0;

  constructor(angle: Angle, lastVisitYawDeg: number | null = null) {
    this.guide = createGuide(aimFor(angle, lastVisitYawDeg), this.timeMs);
  }

  get instruction() {
    return this.guide.caption.instruction;
  }

  advanceTime(durationMs: number) {
    const endTimeMs = this.timeMs + durationMs;
    while (this.timeMs < endTimeMs) {
      this.timeMs = Math.min(this.timeMs + TICK_INTERVAL_MS, endTimeMs);
      this.setGuide(applyTick(this.guide, this.timeMs));
    }
  }

  sendReading(faces: DetectedFace[]) {
    this.setGuide(applyReading(this.guide, faces, this.timeMs));
  }

  streamReadings(source: FaceSource, durationMs: number, intervalMs = 50) {
    for (let index = 0; index * intervalMs < durationMs; index += 1) {
      this.sendReading(Array.isArray(source) ? source : source(index));
      this.advanceTime(intervalMs);
    }
  }

  startStep(angle: Angle) {
    this.setGuide(startStep(this.guide, aimFor(angle, null), this.timeMs));
  }

  retryStep() {
    this.setGuide(retryStep(this.guide, 1, this.timeMs));
  }

  private setGuide(guide: Guide) {
    const { instruction } = guide.caption;
    if (instruction !== this.instruction) {
      this.instructionChanges.push({ timeMs: this.timeMs, instruction });
    }
    if (isAutoCaptureDue(guide)) this.autoCaptureTimeMs ??= this.timeMs;
    this.observedFallbacks.add(guide.fallback);
    this.guide = guide;
  }
}
