import { SegmentedControl } from "@standpipe/ui";
import type { ReactElement } from "react";

export interface DepthCauseProps {
  /** Whether the old depth was wrong, and the new one replaces it. */
  readonly isCorrection: boolean;
  readonly onChange: (isCorrection: boolean) => void;
}

interface DepthCauseControlProps extends DepthCauseProps {
  /** Names the real movement that the new depth can mean. */
  readonly movementLabel: string;
}

export function DepthCauseControl({ movementLabel, isCorrection, onChange }: DepthCauseControlProps): ReactElement {
  return (
    <SegmentedControl
      label="Why the depth has changed"
      options={[
        { value: "movement", label: movementLabel },
        { value: "correction", label: "Correct the depth" },
      ]}
      value={isCorrection ? "correction" : "movement"}
      onChange={(value) => onChange(value === "correction")}
    />
  );
}
