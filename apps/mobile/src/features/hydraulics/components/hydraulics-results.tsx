import { calculateHydraulics, createSuccess, resolveLotEmw, type WellVolumes } from "@standpipe/engine";
import { ListCard, Notice, Section } from "@standpipe/ui";
import type { PropsWithChildren, ReactElement } from "react";
import { FigureRow } from "../../../components/figures/figure-row";
import type { WellProps } from "../../../components/well-scope";
import type { Figure } from "../../../presentation/figures/figure";
import { useCollection } from "../../../state/app-store-context";
import { createPumpFigures, createPumpLineup, usePumpRate, type PumpFigures } from "../../circulation";
import { createHydraulicsFigures, type HydraulicsFigures } from "../figures/hydraulics-figures";
import { DownholeCard } from "./downhole-card";
import { FlowSection } from "./flow-section";
import { StandpipeCard } from "./standpipe-card";

interface HydraulicsResultsProps extends WellProps {
  readonly volumes: WellVolumes;
}

/** A booster of unknown output leaves the flow in the riser unknown, so it withholds the flow rate. */
function resolveFlowRate({ flowRate, boosterFlowRate }: PumpFigures): Figure {
  if (!boosterFlowRate || boosterFlowRate.value !== undefined) return flowRate;
  return { ...flowRate, value: undefined, missingInputs: boosterFlowRate.missingInputs };
}

function BitSection({ flowArea, bit }: Pick<HydraulicsFigures, "flowArea" | "bit">): ReactElement {
  return (
    <Section title="Bit">
      <ListCard>
        {[flowArea, bit.pressureLoss, bit.jetVelocity, bit.power, bit.impactForce].map((figure) => (
          <FigureRow key={figure.label} figure={figure} />
        ))}
      </ListCard>
    </Section>
  );
}

/** Everything that follows from the rate. Its children appear between the summary and the details. */
export function HydraulicsResults({
  well,
  volumes,
  children,
}: PropsWithChildren<HydraulicsResultsProps>): ReactElement {
  const { rheology, nozzles, surfaceCase, leakOffTest, unitSystem } = well;
  const pumps = useCollection("pumps");
  const spm = usePumpRate();
  const pumpFigures = createPumpFigures(createPumpLineup(well, pumps, spm), unitSystem);
  const flowRate = resolveFlowRate(pumpFigures);
  const flowRates = { flowRate: flowRate.value, boosterFlowRate: pumpFigures.boosterFlowRate?.value };
  const lotEmw = leakOffTest && resolveLotEmw(leakOffTest, well);
  const result = calculateHydraulics(
    well,
    { ...flowRates, rheology, nozzles, surfaceCase, lotEmw },
    createSuccess(volumes),
  );
  if (!result.ok) {
    return (
      <>
        <Notice
          severity="error"
          title="Hydraulics cannot be calculated"
          detail="Check the mud rheology and the nozzles."
        />
        {children}
      </>
    );
  }

  const { annularFlows, stringFlows, leakOff } = result.value;
  const figures = createHydraulicsFigures(well, result.value, flowRate);
  return (
    <>
      <StandpipeCard figures={figures} />
      <DownholeCard well={well} figures={figures} leakOff={leakOff} />
      {children}
      {annularFlows.length > 0 && <FlowSection title="Annulus" well={well} flows={annularFlows} />}
      {rheology && stringFlows.length > 0 && <FlowSection title="Inside the string" well={well} flows={stringFlows} />}
      {nozzles && <BitSection flowArea={figures.flowArea} bit={figures.bit} />}
    </>
  );
}
