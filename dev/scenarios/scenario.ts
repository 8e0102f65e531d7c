import type { Services } from "@standpipe/mobile/src/services/services";
import type { RecordUpdate } from "@standpipe/mobile/src/state/record-update";
import type { Store } from "@standpipe/mobile/src/storage/store";

export interface Scenario {
  readonly updates: readonly RecordUpdate[];
  /** Replaces services with ones that fail. */
  readonly injectFaults?: (store: Store) => Partial<Services>;
}
