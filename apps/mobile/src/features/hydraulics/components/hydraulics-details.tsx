import type { Hydraulics } from "@standpipe/engine";
import { Caption, Card, ListCard, Section, SegmentedControl } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { FigureRow } from "../../../components/figures/figure-row";
import type { WellProps } from "../../../components/well-scope";
import { describeUnavailableFigure } from "../../../presentation/figures/figure";
import { createOptions } from "../../../presentation/labels";
import type { HydraulicsFigures } from "../figures/hydraulics-figures";
import { TruncatedFlowTable } from "./flow-table";

const PART_LABELS = { annulus: "Annulus", string: "String", bit: "Bit" } as const;
const PART_OPTIONS = createOptions(PART_LABELS);

type FlowPathPart = keyof typeof PART_LABELS;

interface HydraulicsDetailsProps extends WellProps {
  readonly hydraulics: Hydraulics;
  readonly figures: HydraulicsFigures;
}

interface PartDetailsProps extends HydraulicsDetailsProps {
  readonly part: FlowPathPart;
}

function PartDetails({ part, well, hydraulics, figures: { flowRate, flowArea, bit } }: PartDetailsProps): ReactElement {
  if (part === "bit") {
    return (
      <ListCard>
        {[flowArea, bit.pressureLoss, bit.jetVelocity, bit.power, bit.impactForce].map((figure) => (
          <FigureRow key={figure.label} figure={figure} />
        ))}
      </ListCard>
    );
  }
  if (flowRate.value === undefined) {
    return (
      <Card>
        <Caption className="text-center">{describeUnavailableFigure(flowRate)}</Caption>
      </Card>
    );
  }
  return (
    <TruncatedFlowTable well={well} flows={part === "annulus" ? hydraulics.annularFlows : hydraulics.stringFlows} />
  );
}

/** Shows one part of the flow path at a time. */
export function HydraulicsDetails(props: HydraulicsDetailsProps): ReactElement {
  const [part, setPart] = useState<FlowPathPart>("annulus");
  return (
    <Section title="Flow in each part">
      <SegmentedControl label="Part" options={PART_OPTIONS} value={part} onChange={setPart} />
      <PartDetails {...props} part={part} />
    </Section>
  );
}
