export type PhotoServices = Record<never, never>;
