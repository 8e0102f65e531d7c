export { ErrorScreen as ErrorBoundary } from "../src/features/shell/error-screen";
export { RootLayout as default } from "../src/features/shell/root-layout";
