import type { ReactElement } from "react";
import { WellScope } from "../../../../src/components/well-scope";
import { EditWellScreen } from "../../../../src/features/wells/well-form-screen";

export default function EditWellRoute(): ReactElement {
  return (
    <WellScope>
      <EditWellScreen />
    </WellScope>
  );
}
