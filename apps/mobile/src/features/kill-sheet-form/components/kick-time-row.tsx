import { ListRow, useToast, ValueText } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { formatAge, formatDateTime } from "../../../presentation/time-formats";
import { useServices } from "../../../services/services";

interface KickTimeRowProps {
  readonly kickTime: string;
  readonly currentTimestamp: number;
  readonly onChange: (kickTime: string) => void;
}

export function KickTimeRow({ kickTime, currentTimestamp, onChange }: KickTimeRowProps): ReactElement {
  const { DateTimePicker, getTimestamp } = useServices();
  const showToast = useToast();
  const [isPicking, setIsPicking] = useState(false);

  function handleConfirm(date: Date): void {
    setIsPicking(false);
    if (date.getTime() > getTimestamp())
      showToast({ severity: "error", title: "The kick time cannot be in the future" });
    else onChange(date.toISOString());
  }

  return (
    <>
      <ListRow
        title="Kick time"
        description={`Shut in ${formatAge(kickTime, currentTimestamp)}`}
        value={<ValueText value={formatDateTime(kickTime)} unit="" />}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          title="Kick time"
          initialDate={new Date(kickTime)}
          onConfirm={handleConfirm}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
