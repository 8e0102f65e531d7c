import { calculateQuickVolume, type Diameters, type UnitSystem } from "@standpipe/engine";
import { createPipeCapacityFigures, type PipeCapacityFigures } from "../../presentation/figures/pipe-capacity-figures";

const LABELS = { capacity: "Capacity", displacement: "Displacement", outerDiameter: "OD", innerDiameter: "ID" };

export function createSizeFigures(
  { outerDiameter, innerDiameter }: Partial<Diameters>,
  unitSystem: UnitSystem,
): PipeCapacityFigures {
  const diameters = { outerDiameter, innerDiameter };
  const result = calculateQuickVolume(diameters, unitSystem);
  if (result.ok) return createPipeCapacityFigures(diameters, result.value, unitSystem, LABELS);

  const { capacity, displacement } = createPipeCapacityFigures(diameters, {}, unitSystem, LABELS);
  const unavailableReason = "Needs an ID smaller than the OD";
  return { capacity: { ...capacity, unavailableReason }, displacement: { ...displacement, unavailableReason } };
}
