export * from "./AddressSuggestion";
export * from "./PinEveryHouse";
