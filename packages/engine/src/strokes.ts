export const MILLISECONDS_PER_MINUTE = 60_000;

interface StrokesInput {
  readonly volume: number;
  readonly outputPerStroke: number;
}

interface PumpingMinutesInput {
  readonly strokes: number;
  readonly spm: number;
}

/** Returns the unrounded strokes that pump `volume`: volume / outputPerStroke, both in one volume unit. */
export function calculateStrokes({ volume, outputPerStroke }: StrokesInput): number {
  return volume / outputPerStroke;
}

/** Returns the minutes that `strokes` take: strokes / spm. */
export function calculatePumpingMinutes({ strokes, spm }: PumpingMinutesInput): number {
  return strokes / spm;
}
