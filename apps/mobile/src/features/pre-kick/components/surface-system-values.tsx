import type { PreKickInput, UnitSystem } from "@standpipe/engine";
import type { ReactElement } from "react";
import { QuantityValue } from "../../../components/quantity-value";

interface SurfaceSystemValueProps {
  readonly input: PreKickInput;
  readonly unitSystem: UnitSystem;
}

export function ChokeLineValue({ input, unitSystem }: SurfaceSystemValueProps): ReactElement {
  return (
    <>
      <QuantityValue value={input.chokeLineId} quantity="diameter" unitSystem={unitSystem} suffix="ID" />
      <QuantityValue value={input.chokeLineLength} quantity="length" unitSystem={unitSystem} />
    </>
  );
}

export function SurfaceVolumesValue({ input, unitSystem }: SurfaceSystemValueProps): ReactElement {
  return (
    <>
      <QuantityValue value={input.surfaceLineVolume} quantity="volume" unitSystem={unitSystem} suffix="line" />
      <QuantityValue value={input.activePitVolume} quantity="volume" unitSystem={unitSystem} suffix="pits" />
    </>
  );
}
