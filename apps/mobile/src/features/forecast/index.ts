export { ForecastLink } from "./components/forecast-link";
