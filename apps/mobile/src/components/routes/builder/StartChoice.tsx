import type { ReactNode } from "react";
import { Choice } from "../..";
import type { RouteStart } from "../../../hooks/routes";
import { t } from "../../../i18n";
import { shortDoor } from "../../../lib/Format";

type StartChoiceProps = { start: RouteStart };

export function StartChoice({ start }: StartChoiceProps): ReactNode {
  const { pin } = start;
  if (!pin) return null;
  return (
    <Choice<boolean>
      label={t("routes.start.label")}
      hint={t(
        start.hasNoLocation ? "routes.start.noLocation" : "routes.start.hint",
      )}
      value={start.isHere}
      options={[
        { value: true, label: t("routes.start.here") },
        { value: false, label: shortDoor(pin) },
      ]}
      onChange={(isHere) =>
        isHere ? start.startHere() : start.startAt(pin.id)
      }
    />
  );
}
