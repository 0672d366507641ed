// uuid needs a global `crypto`, which phones lack until this has run.
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./App";
import { createDeviceServices } from "./src/device";
import { connectPhone, firebaseSettings } from "./src/lib/firebase/Phone";

const services = createDeviceServices(connectPhone(firebaseSettings()));

registerRootComponent(() => createElement(App, { services }));
