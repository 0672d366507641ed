export { serveWeather } from "./Replay";
export { weatherEnv } from "./Settings";
