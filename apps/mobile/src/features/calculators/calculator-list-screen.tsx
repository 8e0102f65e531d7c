import { ListCard, ListRow, Screen, Section } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScreenHeader } from "../../components/screen-header";
import { CALCULATOR_GROUPS } from "./calculator-groups";

export function CalculatorListScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Calculators" />}>
      {CALCULATOR_GROUPS.map((group) => (
        <Section key={group.title} title={group.title}>
          <ListCard>
            {group.calculators.map(({ id, icon, title, description }) => (
              <ListRow
                key={id}
                icon={icon}
                title={title}
                description={description}
                onPress={() => router.navigate(`/calculators/${id}`)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
