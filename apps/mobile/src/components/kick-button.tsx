import { Button } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";

interface KickButtonProps {
  readonly wellId: string;
  /** For a screen that leads with another action. */
  readonly isSecondary?: boolean;
}

export function KickButton({ wellId, isSecondary = false }: KickButtonProps): ReactElement {
  return (
    <Button
      label="Kick"
      icon="alert-octagon-outline"
      variant={isSecondary ? "destructiveSecondary" : "destructive"}
      onPress={() => router.navigate(`/wells/${wellId}/kick`)}
    />
  );
}
