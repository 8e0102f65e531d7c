import type { Message } from "@standpipe/ui";
import type { FieldError } from "react-hook-form";

/** `relation` is a broken rule between fields, which an edit of any field can resolve. */
type FieldErrorType = "field" | "relation";

// react-hook-form holds one message string per field.
const DETAIL_SEPARATOR = "\n";

export function createFieldError(type: FieldErrorType, { title, detail }: Message): FieldError {
  return { type, message: detail === undefined ? title : `${title}${DETAIL_SEPARATOR}${detail}` };
}

export function getFieldErrorMessage({ message = "" }: Pick<FieldError, "message">): Message {
  const [title = "", detail] = message.split(DETAIL_SEPARATOR);
  return { title, detail };
}
