import { useRequiredContext } from "@standpipe/ui";
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { useStore } from "zustand";
import { useServices } from "../services/services";
import type { CollectionName, Records } from "../storage/collections";
import { loadAppStore, type AppState, type AppStore } from "./app-store";

const AppStoreContext = createContext<AppStore | undefined>(undefined);

/** Renders its children once the records are loaded. */
export function AppStoreProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [appStore, setAppStore] = useState<AppStore>();

  useEffect(() => {
    void loadAppStore(services).then(setAppStore);
  }, [services]);

  return appStore && <AppStoreContext value={appStore}>{children}</AppStoreContext>;
}

export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, "AppStoreProvider");
}

/** `selectValue` must return a value that is in the state, not a new object. */
export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selectValue);
}

export function useCollection<Name extends CollectionName>(name: Name): Records[Name] {
  return useAppState(({ records }) => records[name]);
}
