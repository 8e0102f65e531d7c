import { Caption, MAXIMUM_FONT_SCALE } from "@standpipe/ui";
import type { ReactElement } from "react";
import { CROSS_CHECK_NOTICE } from "../presentation/labels";

export function CrossCheckNotice(): ReactElement {
  return (
    <Caption maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.large} className="text-center">
      {CROSS_CHECK_NOTICE}
    </Caption>
  );
}
