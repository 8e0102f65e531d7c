import { ContentColumn, SafeAreaSpacer, Text } from "@standpipe/ui";
import type { ReactElement } from "react";

/** The header of the screens that have no way back. */
export function AppTitleHeader(): ReactElement {
  return (
    <>
      <SafeAreaSpacer edge="top" />
      <ContentColumn className="pt-3 pb-1">
        <Text role="heading" variant="pageTitle">
          Standpipe
        </Text>
      </ContentColumn>
    </>
  );
}
