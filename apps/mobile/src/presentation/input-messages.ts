import { joinValueAndUnit, type DecimalInputError } from "@standpipe/engine";
import type { Message } from "@standpipe/ui";
import { uncapitalizeLabel } from "./text-formats";

interface InputContext {
  readonly label: string;
  readonly unit: string;
}

export function describeDecimalInputError(error: DecimalInputError, { label, unit }: InputContext): Message {
  switch (error.code) {
    case "blank":
      return { title: `Enter ${uncapitalizeLabel(label)}` };
    case "notANumber":
      return { title: `${label} is not a number`, detail: "Use digits and at most one decimal mark." };
    case "improperFraction":
      return {
        title: `Check the fraction in ${uncapitalizeLabel(label)}`,
        detail: "Type 8.5, or leave a space, as in 8 1/2.",
      };
    case "ambiguousSeparator": {
      const { groupedValue, decimalValue } = error;
      // Three decimal places would be refused again, so those get a fourth.
      const decimalText = groupedValue % 10 === 0 ? String(decimalValue) : decimalValue.toFixed(4);
      return {
        title: `${label} could mean ${groupedValue} or ${decimalValue}`,
        detail: `Type ${groupedValue} without a thousands separator, or ${decimalText}.`,
      };
    }
    case "outOfRange":
      return {
        title: `${label} must be from ${error.minimum} to ${joinValueAndUnit({ value: String(error.maximum), unit })}`,
      };
  }
}
