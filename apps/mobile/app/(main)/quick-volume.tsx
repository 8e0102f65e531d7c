export { QuickVolumeScreen as default } from "../../src/features/quick-volume/quick-volume-screen";
