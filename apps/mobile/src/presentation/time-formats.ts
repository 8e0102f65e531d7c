import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

const ONE_MINUTE_MILLISECONDS = 60_000;

/** Returns "just now" or "2 hours ago". */
export function formatAge(isoTime: string, currentTimestamp: number): string {
  if (currentTimestamp - Date.parse(isoTime) < ONE_MINUTE_MILLISECONDS) return "just now";
  return formatDistanceStrict(isoTime, currentTimestamp, { addSuffix: true, roundingMethod: "trunc" });
}

/** Returns "03:12" in the phone's time zone. */
export function formatClockTime(time: string | number): string {
  return format(time, "HH:mm");
}

/** Returns "9 Jan 2027, 03:12" in the phone's time zone. */
export function formatDateTime(time: string | number): string {
  return format(time, "d MMM yyyy, HH:mm");
}
