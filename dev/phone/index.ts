import "react-native-get-random-values";
import { App } from "@hailstep/mobile/App";
import { createDeviceServices } from "@hailstep/mobile/src/device";
import { connectPhone } from "@hailstep/mobile/src/lib/firebase/Phone";
import { PhoneSurface } from "@hailstep/mobile/src/map/phone/PhoneSurface";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { previewNow } from "../PreviewSettings";
import { connectEmulators } from "../standIns/Emulated";

const services = {
  ...createDeviceServices(connectEmulators(connectPhone)),
  now: previewNow,
  // The platform's own map, which needs no key.
  MapSurface: PhoneSurface,
};

registerRootComponent(() => createElement(App, { services }));
