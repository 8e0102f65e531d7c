import type { ReactNode } from "react";
import { useFormValues } from "../../../components/form/use-app-form";
import type { WellProps } from "../../../components/well-scope";
import { PassedPointsChoice } from "../../geometry";
import type { WellFormController } from "../use-well-form-controller";

interface OldDepthsChoiceProps extends WellProps {
  readonly controller: WellFormController;
}

/** A PassedPointsChoice for the depths that are typed over those of `well`. */
export function OldDepthsChoice({ well, controller }: OldDepthsChoiceProps): ReactNode {
  const { mdBit, tvdBit, shoeMd, shoeTvd } = useFormValues(controller.form);
  if (mdBit === undefined || tvdBit === undefined || shoeMd === undefined || shoeTvd === undefined) return null;
  return (
    <PassedPointsChoice
      well={well}
      passedPoints={controller.listOldPoints({ ...well, mdBit, tvdBit, shoeMd, shoeTvd })}
      isCorrection={controller.isDepthCorrection}
      onChange={controller.setIsDepthCorrection}
    />
  );
}
