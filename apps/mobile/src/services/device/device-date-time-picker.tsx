import NativeDateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Button, Sheet } from "@standpipe/ui";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import type { DateTimePickerProps } from "../services";

/** Android has no combined picker, so the date dialog is followed by the time dialog. */
function AndroidDateTimePicker({ initialDate, onConfirm, onCancel }: DateTimePickerProps): null {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: "time",
      value: date,
      is24Hour: true,
      onValueChange: (_event, dateTime) => onConfirm(dateTime),
      onDismiss: onCancel,
    });
  }

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: initialDate,
      onValueChange: (_event, date) => openTimeDialog(date),
      onDismiss: onCancel,
    });
  });

  useEffect(() => openDateDialog(), []);
  return null;
}

function IosDateTimePicker({ title, initialDate, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={title} hasDraggableContent onClose={onCancel}>
      <View className="items-center">
        <NativeDateTimePicker
          mode="datetime"
          display="spinner"
          value={date}
          onValueChange={(_event, newDate) => setDate(newDate)}
        />
      </View>
      <Button label="Done" onPress={() => onConfirm(date)} />
    </Sheet>
  );
}

export const DeviceDateTimePicker = Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker;
