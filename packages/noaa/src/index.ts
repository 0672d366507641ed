export { FileFault } from "./Delivery";
export type { Delivery } from "./Delivery";
export { LINK_MS } from "./merging/Linking";
export { mergeDelivery } from "./merging/Merge";
export { meshKey } from "./radar/HailGrid";
export type { HailGrid } from "./radar/HailGrid";
export * from "./Reading";
export { latestIssueIn } from "./reports/StormEvents";
export { WARNING_EVENT } from "./warnings/Alerts";
