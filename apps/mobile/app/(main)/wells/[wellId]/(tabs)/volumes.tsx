export { VolumesScreen as default } from "../../../../../src/features/volumes/volumes-screen";
