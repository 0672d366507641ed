import type { CallOutput } from "@hailstep/domain";
import { t } from "../../i18n";
import { formatDateTime } from "../Format";
import { formatTimeZone } from "./TimeZones";

type Entry = CallOutput<"listActivity">["entries"][number];

function objectOf({ deed, email }: Entry): string {
  if ("inviteId" in deed) return email ?? t("company.activity.someone");
  if ("role" in deed) return t(`common.role.${deed.role}`);
  if ("what" in deed) return t(`reports.exports.names.${deed.what}`);
  if ("backupAt" in deed) return formatDateTime(deed.backupAt);
  if (deed.kind === "time_zone_changed") return formatTimeZone(deed.to);
  return "to" in deed ? deed.to : "";
}

/** A line of the activity log as a sentence. */
export function describeDeed(
  entry: Entry,
  nameOf: (userId: string) => string,
): string {
  const { deed, actorId } = entry;
  return t(`company.activity.deeds.${deed.kind}`, {
    actor: nameOf(actorId),
    person: "userId" in deed ? nameOf(deed.userId) : "",
    what: objectOf(entry),
  });
}
