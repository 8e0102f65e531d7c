import { calculateHydraulics, createSuccess, resolveLotEmw, type WellVolumes } from "@standpipe/engine";
import { Notice } from "@standpipe/ui";
import type { PropsWithChildren, ReactElement } from "react";
import type { WellProps } from "../../../components/well-scope";
import type { Figure } from "../../../presentation/figures/figure";
import { useCollection } from "../../../state/app-store-context";
import { createPumpFigures, createPumpLineup, usePumpRate, type PumpFigures } from "../../circulation";
import { createHydraulicsFigures } from "../figures/hydraulics-figures";
import { DownholeCards } from "./downhole-cards";
import { HydraulicsDetails } from "./hydraulics-details";
import { StandpipeCard } from "./standpipe-card";

interface HydraulicsResultsProps extends WellProps {
  readonly volumes: WellVolumes;
}

/** A booster of unknown output leaves the flow in the riser unknown, so it withholds the flow rate. */
function resolveFlowRate({ flowRate, boosterFlowRate }: PumpFigures): Figure {
  if (!boosterFlowRate || boosterFlowRate.value !== undefined) return flowRate;
  return { ...flowRate, value: undefined, missingInputs: boosterFlowRate.missingInputs };
}

/** Everything that follows from the rate. Its children appear between the summary and the details. */
export function HydraulicsResults({
  well,
  volumes,
  children,
}: PropsWithChildren<HydraulicsResultsProps>): ReactElement {
  const { rheology, nozzles, surfaceCase, unitSystem } = well;
  const pumps = useCollection("pumps");
  const spm = usePumpRate();
  const pumpFigures = createPumpFigures(createPumpLineup(well, pumps, spm), unitSystem);
  const flowRate = resolveFlowRate(pumpFigures);
  const flowRates = { flowRate: flowRate.value, boosterFlowRate: pumpFigures.boosterFlowRate?.value };
  const lotEmw = resolveLotEmw(well);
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

  const figures = createHydraulicsFigures(well, result.value, flowRate);
  return (
    <>
      <StandpipeCard figures={figures} />
      <DownholeCards well={well} hydraulics={result.value} figures={figures} />
      {children}
      <HydraulicsDetails well={well} hydraulics={result.value} figures={figures} />
    </>
  );
}
