import { Button, EmptyState, IconBadge, ListCard, ListRow, Screen, ValueText } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { ScreenHeader } from "../../components/screen-header";
import { useCollection } from "../../state/app-store-context";
import { useDisplaySettings } from "../../state/use-settings";
import type { Pump } from "../../storage/schemas/pump";
import { PumpSheet } from "./components/pump-sheet";
import { describePump, formatPumpOutput } from "./pump-formats";

export function PumpsScreen(): ReactElement {
  const pumps = useCollection("pumps");
  const display = useDisplaySettings();
  const [editor, setEditor] = useState<{ readonly pump?: Pump }>();

  return (
    <Screen
      header={<ScreenHeader title="Pumps" />}
      footer={<Button label="Add pump" icon="plus" onPress={() => setEditor({})} />}
    >
      {pumps.length === 0 && (
        <EmptyState
          illustration={<IconBadge name="pump" isLarge />}
          title="No pumps yet"
          description="Add the rig’s pumps once. Every well uses them for strokes, lag and the kill sheet."
        />
      )}
      <ListCard>
        {pumps.map((pump) => (
          <ListRow
            key={pump.id}
            title={pump.name}
            description={describePump(pump, display)}
            value={<ValueText {...formatPumpOutput(pump, display)} />}
            onPress={() => setEditor({ pump })}
          />
        ))}
      </ListCard>
      {editor && <PumpSheet pump={editor.pump} onClose={() => setEditor(undefined)} />}
    </Screen>
  );
}
