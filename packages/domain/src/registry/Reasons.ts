import type { AccountReason } from "../accounts";
import type { AddressReason } from "../addresses";
import type { CompanyReason } from "../company";
import type { CoreReason } from "../core";
import type { DealNotice, DealReason } from "../deals";
import type { EvidenceReason } from "../evidence";
import type { PhotoReason } from "../photos";
import type { PinNotice, PinReason } from "../pins";
import type { RouteNotice } from "../routes";
import type { TeamReason } from "../team";
import type { TerritoryReason } from "../territories";
import type { VisitNotice } from "../visits";
import type { WeatherReason } from "../weather";

/** Why a change or a call was refused. The app words each code. */
export type Reason =
  | CoreReason
  | AccountReason
  | AddressReason
  | CompanyReason
  | DealReason
  | EvidenceReason
  | PhotoReason
  | PinReason
  | TeamReason
  | TerritoryReason
  | WeatherReason;

/** What the author of a change is told where it landed otherwise than asked. */
export type Notice = DealNotice | PinNotice | RouteNotice | VisitNotice;
