import type { KillProgress, StrokeCounter } from "@standpipe/engine";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { useServices } from "../../services/services";

/** Keeps the screen on while `isEnabled` and while no other screen covers this one. */
export function useScreenAwake(isEnabled: boolean): void {
  const { keepScreenAwake } = useServices();
  useFocusEffect(useCallback(() => (isEnabled ? keepScreenAwake() : undefined), [isEnabled, keepScreenAwake]));
}

/** Plays a haptic when a running, confirmed count enters another step. */
export function useStepHaptic({ isPumping, needsRigCounter }: StrokeCounter, { stage, step }: KillProgress): void {
  const { playHaptic } = useServices();
  const stepKey = isPumping && !needsRigCounter ? `${stage.name} ${step.startStrokes}` : undefined;
  const previousStepKeyRef = useRef(stepKey);

  useEffect(() => {
    const previousStepKey = previousStepKeyRef.current;
    previousStepKeyRef.current = stepKey;
    if (stepKey && previousStepKey && stepKey !== previousStepKey) playHaptic();
  }, [stepKey, playHaptic]);
}
