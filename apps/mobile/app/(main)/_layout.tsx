import { Stack } from "expo-router";
import type { ReactElement } from "react";

export const unstable_settings = { anchor: "index" };

export default function MainLayout(): ReactElement {
  // iOS 26 would otherwise go back on a swipe from anywhere, also across a slider or the kill monitor.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
