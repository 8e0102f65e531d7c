import { useContentWidth } from "@standpipe/ui";

const MINIMUM_WIDTH_FOR_ICONS = 320;

/** On a narrow phone, a footer's buttons fit on one line only without their icons. */
export function useHasFooterIcons(): boolean {
  return useContentWidth() >= MINIMUM_WIDTH_FOR_ICONS;
}
