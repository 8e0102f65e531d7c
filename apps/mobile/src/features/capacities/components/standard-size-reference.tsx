import { SIZE_KINDS, type Size } from "@standpipe/engine";
import { useState, type ReactElement } from "react";
import { CrossCheckNotice } from "../../../components/cross-check-notice";
import { FormulaSheet } from "../../../components/figures/formula-sheet";
import { createSizeFigures } from "../size-figures";
import { SizeSearchField } from "./size-search-field";
import { StandardSizes } from "./standard-sizes";

/** The read-only table of standard sizes. A tap on a row shows its formulas. */
export function StandardSizeReference(): ReactElement {
  const [query, setQuery] = useState("");
  const [openSize, setOpenSize] = useState<Size>();
  const figures = openSize && createSizeFigures(openSize, openSize.unitSystem);
  return (
    <>
      <SizeSearchField query={query} onChange={setQuery} />
      <StandardSizes kinds={SIZE_KINDS} query={query} onPress={setOpenSize} />
      <CrossCheckNotice />
      {figures && (
        <FormulaSheet
          figure={figures.capacity}
          secondaryFigure={figures.displacement}
          onClose={() => setOpenSize(undefined)}
        />
      )}
    </>
  );
}
