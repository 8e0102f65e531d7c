import NativeDateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { addPreparedWell, createSeededServices, launchApp, pressControl } from "../../../../test";
import { DeviceDateTimePicker } from "../device-date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DAY = new Date("2027-01-08T03:12:00Z");
const PICKED_TIME = new Date("2027-01-08T22:40:00Z");

function pickValue(pickerMock, expectedOptions, value) {
  const [options] = pickerMock.mock.lastCall;
  expect(options).toMatchObject(expectedOptions);
  act(() => options.onValueChange({}, value));
}

const pickDateAndTime = Platform.select({
  android: async () => {
    pickValue(DateTimePickerAndroid.open, { mode: "date" }, PICKED_DAY);
    pickValue(DateTimePickerAndroid.open, { mode: "time", value: PICKED_DAY }, PICKED_TIME);
  },
  ios: async () => {
    pickValue(NativeDateTimePicker, { mode: "datetime" }, PICKED_TIME);
    await pressControl("Done");
  },
});

test("sets the kick time through the platform's own picker", async () => {
  await launchApp(
    { ...createSeededServices([addPreparedWell("vertical")]), DateTimePicker: DeviceDateTimePicker },
    "/wells/vertical/kick",
  );
  await pressControl(/^Kick time/);

  await pickDateAndTime();

  expect(screen.getByText("8 Jan 2027, 22:40")).toBeOnTheScreen();
});
