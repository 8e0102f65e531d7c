export { ForecastLink, ShoeRiskLink } from "./components/forecast-link";
