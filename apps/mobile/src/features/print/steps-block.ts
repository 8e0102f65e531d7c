import type { KillStep } from "../../presentation/kill-sheet/kill-steps";
import { createHtml } from "./html";
import { createTitledBlock, joinBlocks, REPORT_METRICS, type ReportBlock } from "./report-blocks";

/** In points. */
interface TextSize {
  readonly fontSize: number;
  readonly lineHeight: number;
}

const LARGER_TEXT_SIZES: readonly TextSize[] = [
  { fontSize: 12, lineHeight: 15 },
  { fontSize: 11, lineHeight: 13.5 },
  { fontSize: 10, lineHeight: 12 },
  { fontSize: 9.5, lineHeight: 11.25 },
  { fontSize: 9, lineHeight: 10.5 },
];

/** On A4, the narrower paper, in points. */
const TEXT_WIDTH = 520;
/** An upper estimate for the steps' sentences, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.46;

function createStepBlock({ title, detail }: KillStep, index: number, { fontSize, lineHeight }: TextSize): ReportBlock {
  const lineCount = Math.ceil((`${title}. ${detail}`.length * fontSize * CHARACTER_WIDTH_RATIO) / TEXT_WIDTH);
  return {
    html: createHtml`<p class="step" style="font-size: ${fontSize}pt; line-height: ${lineHeight}pt">
      <b>${index + 1}.</b><span><b>${title}.</b> ${detail}</span></p>`,
    height: lineCount * lineHeight,
  };
}

/** The steps print as large as their page allows. */
export function createStepsBlock(title: string, steps: readonly KillStep[]): ReportBlock {
  const createVariant = (textSize: TextSize): ReportBlock =>
    createTitledBlock(title, joinBlocks(steps.map((step, index) => createStepBlock(step, index, textSize))));
  return { ...createVariant(REPORT_METRICS), largerVariants: LARGER_TEXT_SIZES.map(createVariant) };
}
