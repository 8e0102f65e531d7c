/** A rule that the input breaks: a code and its values. Each module narrows it to a union of its own errors. */
export interface ValidationError {
  readonly code: string;
}

export type Result<Value, Error extends ValidationError = ValidationError> =
  { readonly ok: true; readonly value: Value } | { readonly ok: false; readonly errors: Error[] };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const Error extends ValidationError>(...errors: Error[]): Result<never, Error> {
  return { ok: false, errors };
}
