import { calculateWellVolumes, listGeometryWarnings } from "@standpipe/engine";
import { Caption, Screen } from "@standpipe/ui";
import type { ReactElement } from "react";
import { CrossCheckNotice } from "../../components/cross-check-notice";
import { UnconfirmedMudNotice } from "../../components/unconfirmed-mud-notice";
import { useRouteWell } from "../../components/well-scope";
import { PumpCard, PumpOptionsCard } from "../circulation";
import { GeometryNeededState, GeometryNotices } from "../geometry";
import { HydraulicsInputs } from "./components/hydraulics-inputs";
import { HydraulicsResults } from "./components/hydraulics-results";

export function HydraulicsScreen(): ReactElement {
  const well = useRouteWell();
  const result = calculateWellVolumes(well);
  return (
    <Screen>
      {result.ok ? (
        <>
          <GeometryNotices well={well} issues={listGeometryWarnings(well)} />
          <UnconfirmedMudNotice well={well} />
          <PumpCard well={well} />
          <HydraulicsResults well={well} volumes={result.value}>
            <HydraulicsInputs well={well} />
          </HydraulicsResults>
          <Caption className="p-1">
            These figures assume a gauge hole with no washout, and leave out cuttings, pipe rotation, tool joints,
            motors and MWD tools.
          </Caption>
          <PumpOptionsCard well={well} title="More pumps" />
          <CrossCheckNotice />
        </>
      ) : (
        <GeometryNeededState well={well} errors={result.errors} />
      )}
    </Screen>
  );
}
