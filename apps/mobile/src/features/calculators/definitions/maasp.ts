import { validateMaasp } from "@standpipe/engine";
import { defineCalculator } from "../calculator";
import { SHARED_FIELDS } from "./shared-fields";
import { calculateMaaspFigure, listShoeStrengthFigures } from "./shared-figures";

export const MAASP_CALCULATOR = defineCalculator({
  id: "maasp",
  title: "MAASP",
  description: "The casing pressure the shoe can take",
  icon: "gauge-full",
  fields: { mudWeight: SHARED_FIELDS.mudWeight, lotEmw: SHARED_FIELDS.lotEmw, shoeTvd: SHARED_FIELDS.shoeTvd },
  fieldGroups: [{ title: "Mud and shoe", rows: [["mudWeight"], ["lotEmw", "shoeTvd"]] }],
  assumptions:
    "The well is shut in, with only this mud above the shoe. While circulating a subsea well, subtract choke line friction.",
  getWellValues: ({ well: { mudWeight, shoeTvd }, input: { lotEmw } }) => ({ mudWeight, lotEmw, shoeTvd }),
  validateValues: validateMaasp,
  createResults: ({ inputs }) => ({
    lead: { ...calculateMaaspFigure(inputs), note: "Shut in" },
    sections: [{ title: "Shoe strength", rows: listShoeStrengthFigures(inputs.lotEmw, inputs.shoeTvd) }],
  }),
});
