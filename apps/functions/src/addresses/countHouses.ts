import { MAX_CORNERS } from "@hailstep/domain";
import { simplifyArea } from "@hailstep/geo";
import type { Handler } from "../core";
import { surveyArea } from "./book/AreaHouses";

export const countHouses: Handler<"countHouses"> = ({ area }, context) =>
  surveyArea(context, simplifyArea(area, MAX_CORNERS));
