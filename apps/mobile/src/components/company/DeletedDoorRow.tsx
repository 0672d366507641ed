import type { DeletedDoor } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Button, ListRow, Tag } from "..";
import { useEraseHomeowner } from "../../hooks/company/useEraseHomeowner";
import { t } from "../../i18n";
import { formatDoor } from "../../lib/Format";

type DeletedDoorRowProps = { door: DeletedDoor };

export function DeletedDoorRow({ door }: DeletedDoorRowProps): ReactNode {
  const { erase, isPending, isDone } = useEraseHomeowner(door.pinId);
  return (
    <ListRow
      icon="map-marker-off-outline"
      title={formatDoor(door)}
      actions={
        isDone ? (
          <Tag tone="good" icon="check" label={t("company.deleted.erased")} />
        ) : (
          <Button
            kind="plain"
            label={t("company.erase.confirmAction")}
            busy={isPending}
            onPress={erase}
          />
        )
      }
    />
  );
}
