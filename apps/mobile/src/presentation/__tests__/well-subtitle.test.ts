import { formatKickSubtitle } from "../well-subtitle";

const CURRENT_TIMESTAMP = Date.parse("2027-01-09T03:12:00Z");

test("gives only the time of a kick today", () => {
  expect(formatKickSubtitle("Redbank 14", "2027-01-09T00:05:00Z", CURRENT_TIMESTAMP)).toBe(
    "Redbank 14 · Kick at 00:05",
  );
});

test("gives the date of a kick on another day", () => {
  expect(formatKickSubtitle("Redbank 14", "2027-01-08T23:55:00Z", CURRENT_TIMESTAMP)).toBe(
    "Redbank 14 · Kick 8 Jan 2027, 23:55",
  );
});
