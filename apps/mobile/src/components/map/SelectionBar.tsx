import { MIN_STOPS } from "@hailstep/domain";
import type { ReactNode } from "react";
import type { Selecting } from "../../hooks/map";
import { t } from "../../i18n";
import { formatCount } from "../../lib/Format";
import { Button, IconButton } from "../forms";
import { Row } from "../layout";

type SelectionBarProps = { selecting: Selecting; hasTools: boolean };

export function SelectionBar({
  selecting,
  hasTools,
}: SelectionBarProps): ReactNode {
  const count = selecting.chosen?.size ?? 0;
  const other = selecting.isLasso ? "hand" : "lasso";
  return (
    <Row style={{ alignItems: "stretch" }}>
      <IconButton
        raised
        icon="close"
        label={t("map.select.stop")}
        onPress={selecting.stop}
      />
      <Button
        fill
        label={t("map.select.build", { figure: formatCount(count) })}
        disabled={count < MIN_STOPS}
        onPress={selecting.buildRoute}
      />
      {hasTools && (
        <IconButton
          raised
          icon={other === "hand" ? "hand-back-right-outline" : "lasso"}
          label={t(`map.select.${other}`)}
          onPress={() => selecting.takeUp(other)}
        />
      )}
    </Row>
  );
}
