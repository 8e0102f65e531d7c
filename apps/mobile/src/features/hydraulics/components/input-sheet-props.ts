import type { WellProps } from "../../../components/well-scope";

export interface InputSheetProps extends WellProps {
  readonly onClose: () => void;
}
