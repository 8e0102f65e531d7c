export { NotFoundScreen as default } from "../src/components/not-found-screen";
