import { localityOf } from "@hailstep/places";
import type { Handler } from "../core";

export const namePlace: Handler<"namePlace"> = async (point) =>
  localityOf(point);
