import { outlineFault } from "@hailstep/domain";
import type { OutlineFault } from "@hailstep/domain";
import { areaOfSketch, sketchOf } from "@hailstep/geo";
import type { Area, Sketch } from "@hailstep/geo";
import { useState } from "react";

type Drawing = {
  sketch: Sketch;
  area: Area | null;
  fault: OutlineFault | null;
};

type Sketching = Drawing & {
  canUndo: boolean;
  draw(sketch: Sketch): void;
  undo(): void;
};

/** An outline with its history. `onChange` gets null while it cannot be saved. */
export function useSketch(
  initial: Area | null,
  onChange: (area: Area | null) => void,
): Sketching {
  const [{ now, earlier }, setHistory] = useState(() => ({
    now: { sketch: sketchOf(initial), area: initial, fault: null } as Drawing,
    earlier: [] as Drawing[],
  }));

  function show(drawing: Drawing, before: Drawing[]): void {
    setHistory({ now: drawing, earlier: before });
    onChange(drawing.fault ? null : drawing.area);
  }

  return {
    ...now,
    canUndo: earlier.length > 0,
    draw(sketch) {
      const area = areaOfSketch(sketch);
      const fault = area && outlineFault(area);
      show({ sketch, area, fault }, [...earlier, now]);
    },
    undo: () => show(earlier.at(-1) ?? now, earlier.slice(0, -1)),
  };
}
