import type { Bounds } from "@hailstep/geo";
import { isEqual } from "es-toolkit";
import { useState } from "react";
import { framed } from "../lib/map/Viewport";
import type { Size, Viewport } from "../lib/map/Viewport";

type Placed = { camera: Bounds; viewport: Viewport };

type Camera = {
  /** Null until the map has been laid out. */
  placed: Placed | null;
  show(box: Bounds): void;
  setSize(size: Size): void;
  setBounds(bounds: Bounds): void;
};

/** Where a map has been sent, and what it has come to show. */
export function useCamera(fit: Bounds): Camera {
  const [lastFit, setLastFit] = useState(fit);
  const [{ placed }, setState] = useState({
    wanted: fit,
    placed: null as Placed | null,
  });

  function show(wanted: Bounds): void {
    setState(({ placed }) => ({
      wanted,
      placed: placed && { ...placed, camera: framed(wanted, placed.viewport) },
    }));
  }

  function alter(part: Size | { bounds: Bounds }): void {
    setState((state) => {
      const { wanted, placed } = state;
      if (placed) {
        const viewport = { ...placed.viewport, ...part };
        if (isEqual(viewport, placed.viewport)) return state;
        return { wanted, placed: { ...placed, viewport } };
      }
      if ("bounds" in part) return state;
      const camera = framed(wanted, part);
      return {
        wanted,
        placed: { camera, viewport: { ...part, bounds: camera } },
      };
    });
  }

  if (!isEqual(fit, lastFit)) {
    setLastFit(fit);
    show(fit);
  }

  return {
    placed,
    show,
    // A screen that another covers may be laid out with no size.
    setSize: ({ width, height, covered }) =>
      width * height > 0 && alter({ width, height, covered }),
    setBounds: (bounds) => bounds.east > bounds.west && alter({ bounds }),
  };
}
