import type { LatLng } from "@hailstep/geo";
import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { t } from "../i18n";
import { toast, useSettings } from "../stores";
import type { MapsApp } from "../stores";

function tellIfRefused(opening: Promise<unknown>): void {
  opening.catch(() => toast(t("common.noAppToOpen")));
}

/** The exact coordinate and no address, which a maps app would place anew. */
function directionsUrl({ lat, lng }: LatLng, app: MapsApp): string {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return app === "apple"
    ? `https://maps.apple.com/?daddr=${place}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(place)}&dir_action=navigate`;
}

export function navigateTo(point: LatLng): void {
  tellIfRefused(openURL(directionsUrl(point, useSettings.getState().mapsApp)));
}

/** The number without its punctuation, or an extension typed after it. */
function dialled(phone: string): string {
  return (/\+?[\d\s().-]*\d/.exec(phone)?.[0] ?? "").replace(/[^\d+]/g, "");
}

export function callPhone(phone: string): void {
  tellIfRefused(openURL(`tel:${dialled(phone)}`));
}

export function textPhone(phone: string): void {
  tellIfRefused(openURL(`sms:${dialled(phone)}`));
}

export function writeMail(address: string): void {
  const escaped = address.split("@").map(encodeURIComponent).join("@");
  tellIfRefused(openURL(`mailto:${escaped}`));
}

export function openPage(url: string): void {
  tellIfRefused(openBrowserAsync(url));
}
