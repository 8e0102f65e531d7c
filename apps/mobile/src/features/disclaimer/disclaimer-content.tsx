import { EmptyState, IconBadge, ListCard, ListRow } from "@standpipe/ui";
import type { ReactElement } from "react";

export function DisclaimerContent(): ReactElement {
  return (
    <>
      <EmptyState
        illustration={<IconBadge name="clipboard-check-outline" isLarge />}
        title="Cross-check before you act"
        description="Standpipe is a reference tool. Cross-check critical results against rig procedures and approved well control worksheets before acting on them."
      />
      <ListCard>
        <ListRow
          icon="tape-measure"
          title="Results follow your entries"
          description="Keep depths, mud weight and slow rates current."
        />
        <ListRow
          icon="function-variant"
          title="Check the working"
          description="Tap a figure to see its formula with your values."
        />
        <ListRow
          icon="cellphone-lock"
          title="Everything stays on this phone"
          description="No account and no network. Only a PDF that you share leaves it."
        />
      </ListCard>
    </>
  );
}
