import type { ReactElement } from "react";
import { WellScope } from "../../../../src/components/well-scope";
import { DuplicateWellScreen } from "../../../../src/features/wells/well-form-screen";

export default function DuplicateWellRoute(): ReactElement {
  return (
    <WellScope>
      <DuplicateWellScreen />
    </WellScope>
  );
}
