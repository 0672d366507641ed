import type { Pin } from "@hailstep/domain";
import type { ReactNode } from "react";
import { useRow, useTeam } from "../../hooks";
import { t } from "../../i18n";
import { formatDate } from "../../lib/Format";
import { Callout } from "../feedback";
import { Text } from "../layout";

type DoNotKnockNoticeProps = { pin: Pin };

export function DoNotKnockNotice({ pin }: DoNotKnockNoticeProps): ReactNode {
  const { row: mark } = useRow("doNotKnockMarks", pin.id);
  const { nameOf } = useTeam();
  if (!pin.doNotKnock) return null;
  return (
    <Callout tone="bad" text={t("pins.mark.warning")}>
      {mark && (
        <Text variant="caption">
          {t("pins.mark.by", {
            name: nameOf(mark.authorId),
            date: formatDate(mark.at),
          })}{" "}
          {mark.note}
        </Text>
      )}
    </Callout>
  );
}
