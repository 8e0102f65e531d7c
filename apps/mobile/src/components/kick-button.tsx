import { Button } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";

interface KickButtonProps {
  readonly wellId: string;
}

export function KickButton({ wellId }: KickButtonProps): ReactElement {
  return (
    <Button
      label="Kick"
      icon="alert-octagon-outline"
      variant="destructive"
      onPress={() => router.navigate(`/wells/${wellId}/kick`)}
    />
  );
}
