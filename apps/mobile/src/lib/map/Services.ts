export type MapServices = Record<never, never>;
