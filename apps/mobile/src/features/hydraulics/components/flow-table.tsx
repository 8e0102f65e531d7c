import { joinValueAndUnit, type IntervalFlow } from "@standpipe/engine";
import { Button, DataTable, Sheet, type TableColumn, type TableRow } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { FormulaSheet } from "../../../components/figures/formula-sheet";
import type { WellProps } from "../../../components/well-scope";
import { describeIntervalWall, STRING_COMPONENT_LABELS } from "../../../presentation/labels";
import { formatDepthRange, formatDiameters } from "../../../presentation/text-formats";
import { useQuantityFormatter } from "../../../state/use-settings";
import { createIntervalLossFigure, createVelocityFigure } from "../figures/interval-figures";

/** A longer table opens in a sheet, so that a keystroke renders few rows whatever the size of the well. */
const MAXIMUM_INLINE_ROW_COUNT = 6;

interface FlowTableProps extends WellProps {
  readonly flows: readonly IntervalFlow[];
}

function FlowTable({ well, flows }: FlowTableProps): ReactElement {
  const formatter = useQuantityFormatter(well.unitSystem);
  const [explainedFlow, setExplainedFlow] = useState<IntervalFlow>();
  const { formatQuantity, getUnitSymbol } = formatter;
  const columns: TableColumn[] = [
    { title: "Interval" },
    { title: "Velocity", unit: getUnitSymbol("annularVelocity"), emphasis: "strong" },
  ];
  if (well.rheology) columns.push({ title: "Loss", unit: getUnitSymbol("pressure"), emphasis: "strong" });

  function createRow(flow: IntervalFlow): TableRow {
    const { interval, velocity, friction, pressureLoss } = flow;
    const { kind, innerDiameter } = interval.component;
    const cells = [STRING_COMPONENT_LABELS[kind], formatQuantity(velocity, "annularVelocity").value];
    if (pressureLoss !== undefined) cells.push(formatQuantity(pressureLoss, "pressure").value);
    const bore = "section" in interval ? describeIntervalWall(interval) : formatDiameters({ innerDiameter }, formatter);
    const depthRange = joinValueAndUnit(formatDepthRange(interval, formatter));
    return {
      cells,
      description: `${friction ? `${bore}, ${friction.regime}` : bore}\n${depthRange}`,
      onPress: () => setExplainedFlow(flow),
    };
  }

  return (
    <>
      <DataTable hasWideFirstColumn columns={columns} rows={flows.map(createRow)} />
      {explainedFlow && (
        <FormulaSheet
          figure={createVelocityFigure(explainedFlow, well.unitSystem)}
          secondaryFigure={createIntervalLossFigure(explainedFlow, well)}
          onClose={() => setExplainedFlow(undefined)}
        />
      )}
    </>
  );
}

/** The velocity, flow regime and pressure loss of each interval, from the rig floor down. */
export function TruncatedFlowTable({ well, flows }: FlowTableProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FlowTable well={well} flows={flows.slice(0, MAXIMUM_INLINE_ROW_COUNT)} />
      {flows.length > MAXIMUM_INLINE_ROW_COUNT && (
        <Button label={`Show all ${flows.length} intervals`} variant="secondary" onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <Sheet title="All intervals" onClose={() => setIsSheetOpen(false)}>
          <View className="-mx-4">
            <FlowTable well={well} flows={flows} />
          </View>
        </Sheet>
      )}
    </>
  );
}
