import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { MapColours } from "../lib/map/Marks";
import { useFeedback } from "../stores";

/** Imagery may not be shown without its credits, which an open sheet covers. */
export function Veil(): ReactNode {
  const isDrawn = useFeedback(({ openSheets }) => openSheets > 0);
  return (
    <Animated.View
      style={{
        ...StyleSheet.absoluteFill,
        pointerEvents: "none",
        backgroundColor: MapColours.slate,
        opacity: isDrawn ? 1 : 0,
        transitionProperty: "opacity",
        transitionDuration: 200,
      }}
    />
  );
}
