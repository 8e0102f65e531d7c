import { WrappingRow } from "@standpipe/ui";
import type { PropsWithChildren, ReactElement } from "react";

/** Two tiles fit side by side on a 320-point phone. */
const MINIMUM_TILE_WIDTH = 140;

export function FigureTileRow({ children }: PropsWithChildren): ReactElement {
  return <WrappingRow minimumItemWidth={MINIMUM_TILE_WIDTH}>{children}</WrappingRow>;
}
