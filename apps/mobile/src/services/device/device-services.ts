import { randomUUID } from "expo-crypto";
import type { Services } from "../services";
import { DeviceDateTimePicker } from "./device-date-time-picker";
import { keepDeviceScreenAwake, playDeviceHaptic } from "./device-feedback";
import { devicePdfService } from "./device-pdf-service";
import { deviceStore } from "./device-store";

export const deviceServices: Services = {
  store: deviceStore,
  pdf: devicePdfService,
  generateId: randomUUID,
  getTimestamp: () => Date.now(),
  playHaptic: playDeviceHaptic,
  keepScreenAwake: keepDeviceScreenAwake,
  DateTimePicker: DeviceDateTimePicker,
};
