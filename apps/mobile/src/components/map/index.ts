export * from "./FieldBar";
export * from "./KnockSheet";
export * from "./PinChoice";
export * from "./PinList";
export * from "./SelectionBar";
export * from "./WorkMap";
