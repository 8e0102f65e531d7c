interface ControlFluidInput {
  readonly controlFluidGradient: number;
  readonly waterDepth: number;
}

/** Pressures are gauge readings at surface. */
interface UsableVolumeInput {
  /** The gas volume at precharge, in gal or L. */
  readonly bottleVolume: number;
  readonly bottleCount: number;
  readonly prechargePressure: number;
  readonly minimumPressure: number;
  readonly operatingPressure: number;
  /** The control fluid's hydrostatic pressure at the bottles: 0 at surface. */
  readonly controlFluidPressure: number;
}

/** Returns the hydrostatic pressure on subsea bottles: controlFluidGradient * waterDepth. */
export function calculateControlFluidPressure({ controlFluidGradient, waterDepth }: ControlFluidInput): number {
  return controlFluidGradient * waterDepth;
}

/**
 * Returns the fluid delivered between the operating and the minimum pressure, by Boyle's law:
 * bottleCount * bottleVolume * (precharge / minimum - precharge / operating), with `controlFluidPressure` added to
 * all three pressures.
 */
export function calculateUsableVolume(input: UsableVolumeInput): number {
  const precharge = input.prechargePressure + input.controlFluidPressure;
  const minimum = input.minimumPressure + input.controlFluidPressure;
  const operating = input.operatingPressure + input.controlFluidPressure;
  return input.bottleCount * input.bottleVolume * (precharge / minimum - precharge / operating);
}
