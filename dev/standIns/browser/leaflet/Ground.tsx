import { toLatLng } from "@hailstep/geo";
import { currentLanguage } from "@hailstep/mobile/src/i18n";
import { noop, uniqWith } from "es-toolkit";
import { memo, useEffect, useState } from "react";
import type { ReactNode } from "react";
import {
  AttributionControl,
  CircleMarker,
  Pane,
  Polyline,
  TileLayer,
  Tooltip,
  useMap,
} from "react-leaflet";
import type { Basemap } from "../../../basemap";
import { previewSettings } from "../../../PreviewSettings";
import { boundsInView } from "./Camera";

const NO_IMAGERY = {
  en: "No imagery in this preview",
  es: "Vista previa sin imágenes",
};

/** The room that a town's name needs, in pixels. */
const NAME_SIZE = { width: 96, height: 28 };

/** The borders and towns in view. With no connection, the last ones stay. */
function useBasemap(): Basemap {
  const map = useMap();
  const [basemap, setBasemap] = useState<Basemap>({ borders: [], towns: [] });
  useEffect(() => {
    let request = new AbortController();
    function load(): void {
      request.abort();
      request = new AbortController();
      const box = Object.values(boundsInView(map)).join();
      fetch(`${previewSettings.basemapAddress}/?box=${box}`, request)
        .then(async (response) => setBasemap(await response.json()))
        .catch(noop);
    }
    load();
    map.on("moveend", load);
    return () => {
      request.abort();
      map.off("moveend", load);
    };
  }, [map]);
  return basemap;
}

/** What the preview has in place of Google's map. */
export const Ground = memo(function Ground(): ReactNode {
  const { borders, towns } = useBasemap();
  const map = useMap();
  const legible = uniqWith(towns, (one, other) => {
    const { x, y } = map.project(one).subtract(map.project(other));
    return Math.abs(x) < NAME_SIZE.width && Math.abs(y) < NAME_SIZE.height;
  });
  return (
    <>
      {previewSettings.tiles ? (
        <TileLayer
          url={previewSettings.tiles}
          maxNativeZoom={19}
          maxZoom={22}
        />
      ) : (
        <AttributionControl prefix={NO_IMAGERY[currentLanguage()]} />
      )}
      <Pane name="ground" style={{ zIndex: 250 }}>
        <Polyline
          interactive={false}
          positions={borders.map((line) => line.map(toLatLng))}
          pathOptions={{ color: "#7E9187", weight: 1 }}
        />
        {legible.map(({ name, lat, lng }) => (
          <CircleMarker
            key={`${lat} ${lng}`}
            center={[lat, lng]}
            radius={2}
            color="#DFE7E1"
            interactive={false}
          >
            <Tooltip permanent className="town" direction="top">
              {name}
            </Tooltip>
          </CircleMarker>
        ))}
      </Pane>
    </>
  );
});
