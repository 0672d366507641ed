import { joinAddress, stateCode } from "@hailstep/domain";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { reverseGeocodeAsync } from "expo-location";
import { Platform } from "react-native";
import type { AddressServices } from "../lib/addresses/Services";

export const addressServices: AddressServices = {
  async suggestAddress({ lat: latitude, lng: longitude }) {
    const [place] = await reverseGeocodeAsync({ latitude, longitude });
    if (!place?.street) return null;
    return joinAddress({
      number: place.streetNumber ?? "",
      street: place.street,
      unit: "",
      city: place.city ?? "",
      state: stateCode(place.region ?? ""),
      zip: place.postalCode ?? "",
    });
  },
  maySuggestionsBeShared: Platform.OS !== "android",

  async pickFile() {
    // No types are named: phones have none for GeoJSON, and several for CSV.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      size: file.size,
      read(offset, length) {
        const handle = file.open();
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
    };
  },
};
