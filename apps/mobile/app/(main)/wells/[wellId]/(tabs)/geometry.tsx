export { GeometryScreen as default } from "../../../../../src/features/geometry/geometry-screen";
