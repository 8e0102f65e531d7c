/** Markup that is safe to insert as it is. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | readonly Html[] | undefined;

const ENTITIES: Readonly<Record<string, string>> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

function renderValue(value: HtmlValue): string {
  if (value === undefined) return "";
  if (typeof value !== "object")
    return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  return "markup" in value ? value.markup : value.map(renderValue).join("");
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function createHtml(strings: TemplateStringsArray, ...values: readonly HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join("") };
}
