import { centreOf } from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import type { LatLng as Coordinate, Region } from "react-native-maps";

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

export function toRegion(box: Bounds): Region {
  return {
    ...toCoordinate(centreOf(box)),
    latitudeDelta: box.north - box.south,
    longitudeDelta: box.east - box.west,
  };
}

export function fromRegion(region: Region): Bounds {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return {
    south: latitude - latitudeDelta / 2,
    west: Math.max(-180, longitude - longitudeDelta / 2),
    north: latitude + latitudeDelta / 2,
    east: Math.min(180, longitude + longitudeDelta / 2),
  };
}
