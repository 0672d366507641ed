import type { ComponentType } from "react";
import type { SurfaceProps } from "./Surface";

export type MapServices = { MapSurface: ComponentType<SurfaceProps> };
