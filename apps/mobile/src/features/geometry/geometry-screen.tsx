import { Screen } from "@standpipe/ui";
import type { ReactElement } from "react";
import { useRouteWell } from "../../components/well-scope";
import { BitDepthCard } from "./components/bit-depth-row";
import { DrillStringList } from "./components/drill-string-list";
import { HoleSectionList } from "./components/hole-section-list";
import { SchematicCard } from "./components/schematic-card";
import { SurveyList } from "./components/survey-list";

export function GeometryScreen(): ReactElement {
  const well = useRouteWell();
  return (
    <Screen>
      <SchematicCard well={well} />
      <BitDepthCard well={well} />
      <HoleSectionList well={well} />
      <DrillStringList well={well} />
      <SurveyList well={well} />
    </Screen>
  );
}
