import { createContext, use, type PropsWithChildren, type ReactElement, type ReactNode } from "react";

const SlotContext = createContext<ReactNode>(null);

interface SlotProviderProps {
  readonly content: ReactNode;
}

/**
 * Passes `content` to the Slot among its children. When only `content` changes, as on a keystroke, React renders the
 * Slot again and skips the views around it.
 */
export function SlotProvider({ content, children }: PropsWithChildren<SlotProviderProps>): ReactElement {
  return <SlotContext value={content}>{children}</SlotContext>;
}

/** Shows the `content` of the nearest SlotProvider. */
export function Slot(): ReactNode {
  return use(SlotContext);
}
