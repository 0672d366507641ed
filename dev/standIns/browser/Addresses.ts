import type { AddressServices } from "@hailstep/mobile/src/lib/addresses/Services";

export const addressServices: AddressServices = {};
