import "react-native-get-random-values";
import { startApp } from "@hailstep/mobile/Start";
import { createDeviceServices } from "@hailstep/mobile/src/device";
import { connectPhone } from "@hailstep/mobile/src/lib/firebase/Phone";
import { PhoneSurface } from "@hailstep/mobile/src/map/phone/PhoneSurface";
import { previewNow, previewSettings } from "../PreviewSettings";
import { connectEmulators } from "../standIns/Emulated";

const services = {
  ...createDeviceServices(connectEmulators(previewSettings, connectPhone)),
  now: previewNow,
  // The platform's own map, which needs no key.
  MapSurface: PhoneSurface,
};

startApp(services);
