import type { Bounds } from "@hailstep/geo";
import { useNavigation } from "@react-navigation/native";

/** Goes back to the Map tab, and moves it to a box. */
export function useShowOnMap(): (show: Bounds) => void {
  const navigation = useNavigation();
  return (show) =>
    navigation.navigate(
      "Tabs",
      { screen: "Map", params: { show } },
      { pop: true },
    );
}
