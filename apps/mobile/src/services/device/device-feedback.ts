import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let lastTagId = 0;

// A phone can refuse either request. Both are aids, so a refusal is ignored.

export function playDeviceHaptic(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(() => undefined);
}

export function keepDeviceScreenAwake(): () => void {
  // Each request has its own tag, so that releasing one leaves the others in force.
  lastTagId += 1;
  const tag = `standpipe-${lastTagId}`;
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}
