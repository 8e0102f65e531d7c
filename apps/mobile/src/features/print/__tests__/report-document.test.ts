import { createHtml } from "../html";
import { renderReport } from "../report-document";

const REPORT = {
  kind: "Kill sheet",
  wellName: "Redbank 14",
  wellDescription: "Surface",
  timeLabel: "Kick at",
  time: "2027-01-09T03:12:00Z",
  parts: [[createBlock(100)]],
};

function createBlock(height) {
  return { html: createHtml`<p>Block</p>`, height };
}

test.each([
  ["A&B <1>", "<h1>A&amp;B &lt;1&gt;</h1>"],
  ["15/9-F-12", "<h1>15/9-F-12</h1>"],
])("prints the name %s as typed", (wellName, expectedMarkup) => {
  expect(renderReport({ ...REPORT, wellName }, "a4").html).toContain(expectedMarkup);
});

test.each([
  ["A&B <1>", "A-B-1-"],
  ["15/9-F-12", "15-9-F-12-"],
  ["../Åsgard: 50%?", "Åsgard-50-"],
  ["***", ""],
])("gives the well %s a valid file name", (wellName, expectedPrefix) => {
  expect(renderReport({ ...REPORT, wellName }, "a4").fileName).toBe(`${expectedPrefix}kill-sheet-2027-01-09-0312.pdf`);
});

test("prints the time with its UTC offset", () => {
  expect(renderReport(REPORT, "a4").html).toContain("<b>9 Jan 2027, 03:12</b> (UTC+00:00)");
});

test("moves a block that does not fit to the next page", () => {
  const report = { ...REPORT, parts: [[createBlock(400), createBlock(310)]] };

  expect(renderReport(report, "a4").html).toContain("Page 1 of 1");
  expect(renderReport(report, "letter").html).toContain("Page 2 of 2");
});

test("prints the largest variant of a block that its page has room for", () => {
  const largerVariants = [400, 300, 200].map((height) => ({ html: createHtml`<p>Height ${height}</p>`, height }));
  const report = { ...REPORT, parts: [[{ ...createBlock(100), largerVariants }, createBlock(400)]] };

  expect(renderReport(report, "a4").html).toContain("Height 300");
  expect(renderReport(report, "letter").html).toContain("Height 200");
});
