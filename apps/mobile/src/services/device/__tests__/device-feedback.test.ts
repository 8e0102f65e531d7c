import { notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { keepDeviceScreenAwake, playDeviceHaptic } from "../device-feedback";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test("plays the warning haptic", () => {
  playDeviceHaptic();

  expect(notificationAsync).toHaveBeenCalledWith("warning");
});

test("releases only its own keep-awake request", () => {
  const releaseFirstRequest = keepDeviceScreenAwake();
  keepDeviceScreenAwake();

  releaseFirstRequest();

  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(secondTag).not.toBe(firstTag);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});
