export interface InvalidValueError {
  readonly code: "notPositive" | "negative";
  readonly parameter: string;
  readonly value: number;
}

/** Values by parameter name. An undefined value is an omitted optional parameter, and is not checked. */
type NamedValues = Readonly<Record<string, number | undefined>>;

function validateValues(
  values: NamedValues,
  code: InvalidValueError["code"],
  isValid: (value: number) => boolean,
): InvalidValueError[] {
  const errors: InvalidValueError[] = [];
  for (const parameter in values) {
    const value = values[parameter];
    if (value !== undefined && !(Number.isFinite(value) && isValid(value))) errors.push({ code, parameter, value });
  }
  return errors;
}

export function validatePositive(values: NamedValues): InvalidValueError[] {
  return validateValues(values, "notPositive", (value) => value > 0);
}

export function validateNonNegative(values: NamedValues): InvalidValueError[] {
  return validateValues(values, "negative", (value) => value >= 0);
}
