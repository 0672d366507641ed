// uuid needs a global `crypto`, which phones lack until this has run.
import "react-native-get-random-values";
import { startApp } from "./Start";
import { createDeviceServices } from "./src/device";
import { connectPhone, firebaseSettings } from "./src/lib/firebase/Phone";

const services = createDeviceServices(connectPhone(firebaseSettings()));

startApp(services);
