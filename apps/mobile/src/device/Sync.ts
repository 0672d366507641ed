import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SyncServices } from "../lib/sync/Services";

export const syncServices: SyncServices = { store: AsyncStorage };
