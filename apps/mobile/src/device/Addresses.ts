import type { AddressServices } from "../lib/addresses/Services";

export const addressServices: AddressServices = {};
