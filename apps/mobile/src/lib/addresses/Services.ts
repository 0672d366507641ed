export type AddressServices = Record<never, never>;
