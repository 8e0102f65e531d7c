import { use, type Context } from "react";

/** Returns the value of a context that has no default. */
export function useRequiredContext<Value>(context: Context<Value | undefined>, providerName: string): Value {
  const value = use(context);
  if (value === undefined) throw new Error(`The component must be rendered inside ${providerName}`);
  return value;
}
