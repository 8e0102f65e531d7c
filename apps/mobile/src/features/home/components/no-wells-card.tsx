import { Button, Drawing, EmptyState } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { drawWellPictogram } from "../well-pictogram";

export function NoWellsCard(): ReactElement {
  return (
    <EmptyState
      illustration={<Drawing {...drawWellPictogram("surface", 104)} />}
      title="No wells yet"
      description="Set up a well once. Volumes, strokes and the kill sheet are then ready when you need them."
    >
      <Button label="New well" icon="plus" onPress={() => router.navigate("/wells/new")} />
    </EmptyState>
  );
}
