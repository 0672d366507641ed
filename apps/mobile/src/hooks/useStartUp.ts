import { ArchivoBlack_400Regular } from "@expo-google-fonts/archivo-black/400Regular";
import { Archivo_400Regular } from "@expo-google-fonts/archivo/400Regular";
import { Archivo_600SemiBold } from "@expo-google-fonts/archivo/600SemiBold";
import { Archivo_700Bold } from "@expo-google-fonts/archivo/700Bold";
import Icons from "@expo/vector-icons/MaterialCommunityIcons";
import type { KeyValueStore } from "@hailstep/sync";
import { loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { openStored, useSession, useSettings } from "../stores";

/** Whether the fonts and the stored session are read. It needs no network. */
export function useStartUp(store: KeyValueStore): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([
      openStored(useSession, store),
      openStored(useSettings, store),
      loadAsync({
        ...Icons.font,
        Archivo_400Regular,
        Archivo_600SemiBold,
        Archivo_700Bold,
        ArchivoBlack_400Regular,
      }),
    ]).then(() => setIsReady(true));
  }, [store]);
  return isReady;
}
