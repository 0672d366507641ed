import { createFunctions } from "@hailstep/functions/src/createFunctions";
import { closeConnectionsAfterEachCall } from "./stack/CallOrder";
import { createDevServices } from "./standIns/server/Services";

closeConnectionsAfterEachCall();

export = createFunctions(createDevServices(process.env));
