import { Caption, Card, Section } from "@standpipe/ui";
import type { ReactNode } from "react";
import { FieldRow } from "../../../components/form/field-row";
import type { ControllerProps } from "../use-calculator-controller";

export function FieldGroups({ controller: { setup, form } }: ControllerProps): ReactNode {
  return setup.calculator.fieldGroups.map(({ title, rows, note }) => (
    <Section key={title} title={title}>
      <Card>
        {rows.map((names) => (
          <FieldRow key={names.join()} form={form} names={names} />
        ))}
        {note !== undefined && <Caption>{note}</Caption>}
      </Card>
    </Section>
  ));
}
