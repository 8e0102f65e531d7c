import { MILLISECONDS_PER_MINUTE } from "@standpipe/engine";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

/** Returns "just now" or "2 hours ago". */
export function formatAge(isoTime: string, currentTimestamp: number): string {
  if (currentTimestamp - Date.parse(isoTime) < MILLISECONDS_PER_MINUTE) return "just now";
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

/** Returns "5:36" or "1:05:36". */
export function formatTimer(minutes: number): string {
  const secondCount = Math.round(minutes * 60);
  const hourCount = Math.floor(secondCount / 3600);
  const [minuteText = "", secondText] = [Math.floor(secondCount / 60) % 60, secondCount % 60].map((count) =>
    String(count).padStart(2, "0"),
  );
  return hourCount > 0 ? `${hourCount}:${minuteText}:${secondText}` : `${Number(minuteText)}:${secondText}`;
}

/** Returns "28 min" or "3 h 5 min", rounded up. */
export function formatDuration(minutes: number): string {
  const minuteCount = Math.ceil(minutes);
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount > 0 ? `${hourCount} h ${minuteCount % 60} min` : `${minuteCount} min`;
}
