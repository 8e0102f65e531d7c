import { renderReport } from "../src/features/print/report-document";

/** Returns the text of each page of a report on A4, with runs of tags and white space collapsed. */
export function getReportPageTexts(report) {
  const [, ...pages] = renderReport(report, "a4").html.split("<article>");
  return pages.map((markup) => markup.replace(/(<[^>]+>|\s)+/g, " "));
}
