import { TextInput } from "react-native";
import { createFakeStore } from "./fake-store";

export const START_TIMESTAMP = Date.parse("2027-01-09T03:12:00Z");

function FakeDateTimePicker({ title, onConfirm }) {
  return <TextInput aria-label={title} onChangeText={(isoTime) => onConfirm(new Date(isoTime))} />;
}

/** The clock stands still until a test sets `clock.timestamp`. */
export function createFakeServices(storedValues) {
  const clock = { timestamp: START_TIMESTAMP };
  const keepAwake = { requestCount: 0 };
  let idCount = 0;
  return {
    clock,
    keepAwake,
    store: createFakeStore(storedValues),
    pdf: {
      createFile: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
      isSharingAvailable: jest.fn(async () => true),
      shareFile: jest.fn(async () => undefined),
      deleteCachedFiles: jest.fn(async () => undefined),
    },
    generateId: () => `id-${(idCount += 1)}`,
    getTimestamp: () => clock.timestamp,
    playHaptic: jest.fn(),
    keepScreenAwake() {
      keepAwake.requestCount += 1;
      return () => {
        keepAwake.requestCount -= 1;
      };
    },
    DateTimePicker: FakeDateTimePicker,
  };
}
