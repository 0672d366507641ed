import {
  addCorner,
  crossingOf,
  insertCorner,
  moveCorner,
  removeCorner,
  sketchOf,
  startRing,
  toLatLng,
  traceRing,
} from "@hailstep/geo";
import type { Area, Bounds, LatLng, Sketch } from "@hailstep/geo";
import { useState } from "react";
import type { ReactNode } from "react";
import { Palettes } from "../../constants";
import { useSketch } from "../../hooks/territories/useSketch";
import { t, tCode } from "../../i18n";
import { handlesOf } from "../../lib/territories/Handles";
import { MapCanvas, MapColours } from "../../map";
import type { MapDot, MapHit, MapMarker, MapShape, Viewport } from "../../map";
import { OutlineHint } from "./OutlineHint";
import type { Hint } from "./OutlineHint";
import { OutlineTools } from "./OutlineTools";

function crossingMarkers(area: Area | null): MapMarker[] {
  const crossing = area && crossingOf(area);
  if (!crossing) return [];
  const label = t("territories.editor.crossing");
  const look = {
    kind: "label",
    text: "!",
    colour: Palettes.light.bad,
  } as const;
  return [{ ...crossing, id: "crossing", label, look }];
}

type OutlineEditorProps = {
  fit: Bounds;
  initial?: Area | null;
  colour?: string;
  /** What to draw under the outline, to go by. */
  shapes?: readonly MapShape[];
  dots?: readonly MapDot[];
  /** Null while the outline is unfinished or has a fault, which the editor shows. */
  onChange(area: Area | null): void;
  onViewportChange?(viewport: Viewport): void;
};

/** Draws an area by taps or by finger. It fills its parent. */
export function OutlineEditor(props: OutlineEditorProps): ReactNode {
  const { initial = null, colour = MapColours.line, shapes = [] } = props;
  const { sketch, area, fault, ...history } = useSketch(
    initial,
    props.onChange,
  );
  const [viewport, setViewport] = useState<Viewport>();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isTracing, setIsTracing] = useState(false);
  const handles = viewport ? handlesOf(sketch, viewport, selectedId) : [];
  const selected = handles?.find(({ id }) => id === selectedId);
  const lastRing = (sketch.rings.at(-1) ?? []).map(toLatLng);
  const isStarting = lastRing.length < 3;

  function draw(next: Sketch): void {
    setSelectedId(null);
    setIsTracing(false);
    history.draw(next);
  }

  function drag(handleId: string, to: LatLng): void {
    const handle = handles?.find(({ id }) => id === handleId);
    if (!handle) return;
    draw(
      (handle.isMiddle ? insertCorner : moveCorner)(sketch, handle.corner, to),
    );
  }

  function press({ point, markerIds }: MapHit): void {
    const [handle] = markerIds.flatMap(
      (id) => handles?.find((h) => h.id === id) ?? [],
    );
    if (handle?.isMiddle === false)
      setSelectedId(handle === selected ? null : handle.id);
    else if (selected) drag(selected.id, point);
    else if (handle) drag(handle.id, point);
    else draw(addCorner(sketch, point));
  }

  function erase(): void {
    draw(selected ? removeCorner(sketch, selected.corner) : sketchOf(null));
  }

  function undo(): void {
    setSelectedId(null);
    history.undo();
  }

  function hint(): Hint {
    if (isTracing) return "trace";
    if (selected) return "selected";
    if (isStarting) return area ? "another" : "start";
    return handles ? "adjust" : "zoom";
  }

  const paint = { colour: fault ? Palettes.dark.bad : colour, width: 3 };
  const drawn = area
    ? [{ id: "outline", area, fillOpacity: 0.25, ...paint }]
    : [];
  return (
    <>
      <MapCanvas
        fit={props.fit}
        shapes={[...shapes, ...drawn]}
        lines={
          lastRing.length === 2
            ? [{ id: "start", points: lastRing, ...paint }]
            : []
        }
        dots={props.dots}
        markers={[...(handles ?? []), ...(fault ? crossingMarkers(area) : [])]}
        onPress={press}
        onDragEnd={drag}
        onTrace={
          isTracing ? (path) => draw(traceRing(sketch, path)) : undefined
        }
        onViewportChange={(now) => {
          setViewport(now);
          props.onViewportChange?.(now);
        }}
      >
        <OutlineHint hint={hint()} fault={fault ? tCode(fault) : null} />
      </MapCanvas>
      <OutlineTools
        isTracing={isTracing}
        erasesCorner={selected !== undefined}
        onTrace={() => setIsTracing(!isTracing)}
        onAnother={isStarting ? undefined : () => draw(startRing(sketch))}
        onErase={area || lastRing.length > 0 ? erase : undefined}
        onUndo={history.canUndo ? undo : undefined}
      />
    </>
  );
}
