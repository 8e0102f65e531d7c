import {
  RELEVANT_SIZE_KINDS,
  type Diameters,
  type HoleSectionKind,
  type SizeKindList,
  type StringComponentKind,
} from "@standpipe/engine";

/** The fields of a form that a picked size fills. */
export interface SizeTarget {
  readonly label: string;
  /** The kinds of standard size to offer, the most relevant first. */
  readonly kinds: SizeKindList;
  readonly getDiameters: () => Partial<Diameters>;
  readonly setDiameters: (diameters: Diameters) => void;
}

/** The part of an AppForm that reads and fills the diameter fields `Name`. */
interface DiameterForm<Name extends string> {
  readonly getValues: () => Partial<Record<Name, number>>;
  readonly setValues: (values: Partial<Record<Name, number>>) => void;
}

/** Fills OD and ID. A size without an OD clears that field, so that the two never come from different pipes. */
export function createPipeTarget(
  form: DiameterForm<keyof Diameters>,
  kind: StringComponentKind = "drillPipe",
): SizeTarget {
  return {
    label: "Pipe",
    kinds: RELEVANT_SIZE_KINDS[kind],
    getDiameters: () => {
      const { outerDiameter, innerDiameter } = form.getValues();
      return { outerDiameter, innerDiameter };
    },
    setDiameters: form.setValues,
  };
}

/** Fills the field `name` with a size's ID. */
export function createHoleTarget<Name extends string>(
  form: DiameterForm<NoInfer<Name>>,
  name: Name,
  kind: HoleSectionKind = "casing",
): SizeTarget {
  return {
    label: "Hole",
    kinds: RELEVANT_SIZE_KINDS[kind],
    getDiameters: () => ({ innerDiameter: form.getValues()[name] }),
    setDiameters: ({ innerDiameter }) => form.setValues({ [name]: innerDiameter } as Record<Name, number>),
  };
}
