import type { DateTimePickerProps } from "@standpipe/mobile/src/services/services";
import { Button, Sheet } from "@standpipe/ui";
import { format } from "date-fns/format";
import { useState, type ReactElement } from "react";

export function BrowserDateTimePicker({ title, initialDate, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(format(initialDate, "yyyy-MM-dd'T'HH:mm"));
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        className="min-h-13 rounded-input bg-input px-3 font-body-semibold text-field-compact text-foreground"
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <Button label="Done" isDisabled={text === ""} onPress={() => onConfirm(new Date(text))} />
    </Sheet>
  );
}
