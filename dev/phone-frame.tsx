import type { ReactElement } from "react";

/** A wide window with a mouse. A narrow window or an emulated touch device shows the app directly. */
export function isDesktopWindow(): boolean {
  return window.matchMedia("(min-width: 600px) and (pointer: fine)").matches;
}

/** Loads the same page in a frame with a phone's dimensions. */
export function PhoneFrame(): ReactElement {
  return (
    <div style={{ flex: 1, display: "grid", placeItems: "center", background: "gray" }}>
      <iframe
        title="Standpipe"
        src={window.location.href}
        style={{ width: 390, height: "min(844px, 96vh)", border: 0, borderRadius: 24 }}
      />
    </div>
  );
}
