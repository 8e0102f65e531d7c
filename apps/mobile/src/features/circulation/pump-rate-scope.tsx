import { INPUT_RANGES } from "@standpipe/engine";
import { useRequiredContext } from "@standpipe/ui";
import { useIsFocused } from "expo-router";
import { createContext, useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactElement } from "react";
import { useAppForm, useFormValue, type AppForm } from "../../components/form/use-app-form";
import type { WellProps } from "../../components/well-scope";
import { useCollection } from "../../state/app-store-context";
import { findWellPump } from "../../state/pumps";
import { useDebouncedSave } from "../../state/use-debounced-save";
import { updateWell } from "../../state/wells";

export const RATE_FIELDS = { spm: { kind: "quantity", label: "Rate", range: INPUT_RANGES.pumpRate } } as const;

type RateForm = AppForm<typeof RATE_FIELDS>;

const RateFormContext = createContext<RateForm | undefined>(undefined);

export function useRateForm(): RateForm {
  return useRequiredContext(RateFormContext, "PumpRateScope");
}

/** Saves each valid rate to the well when typing pauses. */
function RateAutosave({ well }: WellProps): null {
  const scheduleSave = useDebouncedSave();
  const pump = findWellPump(useCollection("pumps"), well);
  const spm = useFormValue(useRateForm(), "spm");

  const saveRate = useEffectEvent((newSpm: number | undefined) => {
    const isChanged = newSpm !== undefined && newSpm !== well.spm;
    scheduleSave(
      isChanged
        ? updateWell(well.id, (stored) => ({ ...stored, spm: newSpm, pumpId: stored.pumpId ?? pump?.id }))
        : undefined,
    );
  });
  useEffect(() => saveRate(spm), [spm]);
  return null;
}

/** Holds the one rate that every tab of a well shows, also while it is invalid or cannot be saved. */
export function PumpRateScope({ well, children }: PropsWithChildren<WellProps>): ReactElement {
  const form = useAppForm({ fields: RATE_FIELDS, unitSystem: well.unitSystem, initialValues: well });
  return (
    <RateFormContext value={form}>
      <RateAutosave well={well} />
      {children}
    </RateFormContext>
  );
}

/** Returns the typed rate. A hidden tab keeps its last rate until it is shown, so a keystroke recalculates one tab. */
export function usePumpRate(): number | undefined {
  const typedSpm = useFormValue(useRateForm(), "spm");
  const isFocused = useIsFocused();
  const [shownSpm, setShownSpm] = useState(typedSpm);
  if (isFocused && shownSpm !== typedSpm) setShownSpm(typedSpm);
  return shownSpm;
}
