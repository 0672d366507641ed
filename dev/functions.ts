import { createFunctions } from "@hailstep/functions/src/createFunctions";
import { createDevServices } from "./standIns/server/Services";

export = createFunctions(createDevServices(process.env));
