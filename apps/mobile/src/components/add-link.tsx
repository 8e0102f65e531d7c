import { Button } from "@standpipe/ui";
import type { ReactElement } from "react";

interface AddLinkProps {
  /** Completes the label for screen readers: "Add hole section". */
  readonly itemName: string;
  readonly onPress: () => void;
}

export function AddLink({ itemName, onPress }: AddLinkProps): ReactElement {
  return <Button variant="link" icon="plus" label="Add" accessibilityLabel={`Add ${itemName}`} onPress={onPress} />;
}
