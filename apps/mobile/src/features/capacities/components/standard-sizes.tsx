import { listStandardSizes, searchSizes } from "@standpipe/engine";
import { Caption, Notice } from "@standpipe/ui";
import { useDeferredValue, type ReactElement } from "react";
import { SizeList } from "./size-list";
import { StandardSizeBrowser, type StandardSizeBrowserProps } from "./standard-size-browser";

/** Holds every weight of one casing OD. */
const MATCH_ROW_LIMIT = 8;

interface StandardSizesProps extends StandardSizeBrowserProps {
  readonly query: string;
}

function StandardSizeMatches({ kinds, query, onPress }: StandardSizesProps): ReactElement {
  const sizes = searchSizes(listStandardSizes(kinds), query, kinds[0]);
  return sizes.length > 0 ? (
    <SizeList sizes={sizes} rowLimit={MATCH_ROW_LIMIT} onPress={onPress} />
  ) : (
    <Notice
      severity="info"
      title="No standard size matches"
      detail="Try the OD alone, as in 9 5/8 or 244.5. You can save any other size as a capacity."
    />
  );
}

/** The standard sizes that match `query`. Without a query, they are browsed by kind. */
export function StandardSizes({ kinds, query, onPress }: StandardSizesProps): ReactElement {
  // The list renders at a lower priority, so that it never delays typing.
  const listQuery = useDeferredValue(query);
  return (
    <>
      {listQuery.trim() === "" ? (
        <StandardSizeBrowser key={kinds[0]} kinds={kinds} onPress={onPress} />
      ) : (
        <StandardSizeMatches kinds={kinds} query={listQuery} onPress={onPress} />
      )}
      <Caption className="px-1">
        Nominal sizes, without tool joints, upsets, wear or washout. Check them against the tally.
      </Caption>
    </>
  );
}
