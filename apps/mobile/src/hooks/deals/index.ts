export * from "./useBoard";
export * from "./useBoardScroll";
export * from "./useCardDrag";
export * from "./useDeal";
export * from "./useDealForm";
export * from "./useDealMoves";
export * from "./useNoteForm";
