import { useEffect, useRef, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";
import type { Provider } from "react-native-maps";
import type { SurfaceProps } from "../../lib/map/Surface";
import { fromCoordinate, fromRegion, toRegion } from "./Coordinates";
import { PhoneCircle, PhoneLine, PhoneShape } from "./Overlays";
import { PhoneMarker } from "./PhoneMarker";

const MOVE_MS = 300;

type PhoneSurfaceProps = SurfaceProps & { provider?: Provider };

/** With no provider it is the platform's own map, which needs no key on iOS. */
export function PhoneSurface(props: PhoneSurfaceProps): ReactNode {
  const { camera, movable } = props;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(camera));
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) map.current?.animateToRegion(toRegion(camera), MOVE_MS);
  }, [camera, isReady]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.label}
      provider={props.provider}
      mapType="hybrid"
      initialRegion={initialRegion}
      scrollEnabled={movable}
      zoomEnabled={movable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) =>
        props.onBoundsChange(fromRegion(region))
      }
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== "marker-press")
          props.onPress(fromCoordinate(coordinate));
      }}
      // A shop's label takes the press that was meant for the roof under it.
      onPoiClick={({ nativeEvent }) =>
        props.onPress(fromCoordinate(nativeEvent.coordinate))
      }
      onMarkerPress={({ nativeEvent }) =>
        props.onPress(fromCoordinate(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) =>
        props.onLongPress(fromCoordinate(nativeEvent.coordinate))
      }
    >
      {props.shapes.map((shape, index) => (
        <PhoneShape key={shape.id} {...shape} zIndex={index} />
      ))}
      {props.lines.map((line) => (
        <PhoneLine key={line.id} {...line} />
      ))}
      {props.circles.map((circle) => (
        <PhoneCircle key={circle.id} {...circle} />
      ))}
      {props.markers.map((marker) => (
        <PhoneMarker
          key={marker.id}
          {...marker}
          isGoogle={props.provider === PROVIDER_GOOGLE}
          onDragEnd={marker.draggable ? props.onDragEnd : undefined}
        />
      ))}
    </MapView>
  );
}

/** Google's satellite imagery with street names, on both platforms. */
export function GoogleSurface(props: SurfaceProps): ReactNode {
  return <PhoneSurface {...props} provider={PROVIDER_GOOGLE} />;
}
