import { useRef, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Polyline } from "react-native-svg";
import { MapColours } from "../lib/map/Marks";
import type { XY } from "../lib/map/Viewport";

/** The least gap between a path's corners, in points. */
const STEP = 4;

type TracerProps = { onTrace(path: XY[]): void };

/** Lies over a map, so that a finger draws on it and does not move it. */
export function Tracer({ onTrace }: TracerProps): ReactNode {
  const path = useRef<XY[]>([]);
  const [drawn, setDrawn] = useState("");

  function extend({ x, y }: XY): void {
    const last = path.current.at(-1);
    if (last && Math.hypot(x - last.x, y - last.y) < STEP) return;
    path.current.push({ x, y });
    setDrawn((points) => `${points} ${x},${y}`);
  }

  const finger = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(extend)
    .onUpdate(extend)
    .onFinalize((_, isFinished) => {
      const traced = path.current.splice(0);
      setDrawn("");
      if (isFinished && traced.length >= 3) onTrace(traced);
    });

  return (
    <GestureDetector gesture={finger}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Svg aria-hidden width="100%" height="100%">
          <Polyline
            points={drawn}
            fill={MapColours.line}
            fillOpacity={0.2}
            stroke={MapColours.line}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
