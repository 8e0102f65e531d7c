import type { DisplayRounding, Quantity, UnitSystem } from "@standpipe/engine";
import { ValueText } from "@standpipe/ui";
import type { ReactNode } from "react";
import { useQuantityFormatter } from "../state/use-settings";

interface QuantityValueProps {
  readonly value: number | undefined;
  readonly quantity: Quantity;
  readonly unitSystem: UnitSystem;
  readonly rounding?: DisplayRounding;
  /** Follows the unit: "ft MD". */
  readonly suffix?: string;
}

/** Shows an entered value in the display unit. Shows nothing without a value. */
export function QuantityValue({
  value,
  quantity,
  unitSystem,
  rounding = "entered",
  suffix,
}: QuantityValueProps): ReactNode {
  const { formatQuantity } = useQuantityFormatter(unitSystem);
  if (value === undefined) return null;
  const formatted = formatQuantity(value, quantity, rounding);
  return <ValueText value={formatted.value} unit={suffix ? `${formatted.unit} ${suffix}` : formatted.unit} />;
}
