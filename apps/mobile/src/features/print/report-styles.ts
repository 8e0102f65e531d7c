import type { PdfDocument } from "../../services/services";
import { createHtml, type Html } from "./html";
import { REPORT_METRICS } from "./report-blocks";

/** Black on white with system fonts: expo-print does not wait for fonts to load. */
export function createReportStyles({ width, height, margin }: PdfDocument["page"]): Html {
  const { fontSize, lineHeight, writingRowHeight, titleHeight, blockGap, columnGap } = REPORT_METRICS;
  return createHtml`
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
    /* iOS prints a CSS pixel as 0.8 pt, where the page heights assume 0.75 pt. */
    @supports (-webkit-touch-callout: none) { html { zoom: 0.9375; } }
    * { box-sizing: border-box; margin: 0; }
    body { color: #000; font: ${fontSize}pt/${lineHeight}pt Helvetica, Roboto, Arial, sans-serif; -webkit-text-size-adjust: none; }
    article + article { break-before: page; page-break-before: always; }
    section, .columns, .warning { break-inside: avoid; }
    section, footer { padding-top: ${blockGap}pt; }
    header { border-bottom: 1.5pt solid #000; padding-bottom: 3pt; }
    header p, footer, .figure, .signature { display: flex; justify-content: space-between; }
    h1 { font-size: 14pt; line-height: 17pt; overflow-wrap: anywhere; white-space: pre-wrap; }
    h2 { font-size: 9.5pt; line-height: ${titleHeight}pt; }
    table { width: 100%; border-collapse: collapse; border-top: 0.75pt solid #000; }
    th, td { padding: 0.75pt 3pt; border-bottom: 0.5pt solid #aaa; text-align: right; }
    th:first-child, td:first-child, td.text { text-align: left; }
    th { vertical-align: bottom; }
    i { font-style: normal; font-weight: normal; }
    td.text { font-size: 8pt; }
    .leading, .strong { font-weight: bold; }
    .value { font-weight: bold; white-space: nowrap; }
    .figure span { padding-left: 3pt; white-space: nowrap; }
    .figure { overflow-wrap: anywhere; }
    .muted { color: #444; }
    .writing td, tr.blank td { height: ${writingRowHeight}pt; }
    .writing td, .writing th { border: 0.5pt solid #777; }
    .writing { table-layout: fixed; }
    .writing th { padding: 0.75pt 2pt; font-size: 7.5pt; white-space: nowrap; }
    .writing td { font-size: 9.5pt; }
    .writing i { display: block; }
    .columns { display: flex; }
    .columns > div { flex: 1; min-width: 0; }
    .columns > .sidebar { flex: 0 0 25%; }
    .columns > div + div { margin-left: ${columnGap}pt; }
    .warning { margin-top: 4.5pt; padding: 1.5pt 5pt; border: 0.75pt solid #000; border-left-width: 5pt; }
    .key-figures { display: flex; margin-top: ${blockGap}pt; border: 1pt solid #000; }
    .key-figures > div { flex: auto; padding: 3pt 4.5pt; white-space: nowrap; }
    .key-figures > div + div { border-left: 0.5pt solid #000; }
    .key-figures b { font-size: 17pt; line-height: 21pt; }
    .step { display: flex; }
    .step > b { flex: 0 0 1.7em; }
    .hand-formula { padding: 3pt 0; border-top: 0.5pt solid #aaa; line-height: 16pt; }
    .signature { padding-top: 16pt; }
    svg { display: block; }
    footer { font-size: 8pt; }
  `;
}
