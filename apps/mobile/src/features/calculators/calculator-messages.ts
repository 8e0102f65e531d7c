import type { CalculatorErrorCode } from "@standpipe/engine";
import type { Message } from "@standpipe/ui";

export const CALCULATOR_ERROR_MESSAGES: Readonly<Record<CalculatorErrorCode, Message>> = {
  targetBelowMudWeight: { title: "The target is lighter than the mud", detail: "Enter a target above the mud weight." },
  targetNotBelowBarite: {
    title: "The target must be lighter than barite",
    detail: "Check the target and the barite density.",
  },
  mudWeightAboveLot: {
    title: "The mud is heavier than the LOT/FIT",
    detail: "The mud alone would break down the shoe. Check both weights.",
  },
  pipeLargerThanHole: { title: "Pipe larger than hole", detail: "The OD must be less than the hole ID." },
  noOpenHole: { title: "The bit must be below the shoe", detail: "Kick tolerance needs open hole. Check both depths." },
  influxNotLighterThanMud: {
    title: "The influx must be lighter than the mud",
    detail: "Check the influx gradient and the mud weight.",
  },
  pressureDecreased: {
    title: "The pressure has fallen",
    detail: "Migrating gas raises it. Check the readings, and check for losses.",
  },
  fluidFracturesFormation: {
    title: "The fluid alone would fracture the weak point",
    detail: "Its weight is above the fracture mud weight.",
  },
  pipeFillsCasing: {
    title: "Pipe larger than casing",
    detail: "Casing capacity must exceed metal displacement plus pipe capacity.",
  },
  slugNotHeavierThanMud: {
    title: "The slug must be heavier than the mud",
    detail: "Otherwise the level in the pipe does not fall.",
  },
  prechargeAboveMinimum: {
    title: "Precharge is above the minimum pressure",
    detail: "The bottle is empty at precharge. Enter a minimum at or above it.",
  },
  operatingNotAboveMinimum: { title: "Operating pressure must be above the minimum" },
  fractionalBottleCount: { title: "Enter a whole number of bottles" },
};
