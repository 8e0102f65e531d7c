import packageManifest from "../../package.json";

export const APP_VERSION: string = packageManifest.version;
