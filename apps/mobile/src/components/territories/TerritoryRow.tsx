import type { Coverage, Territory } from "@hailstep/domain";
import { percentKnocked } from "@hailstep/domain";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { ListRow, Row, Swatch, Tag, Text } from "..";
import { useIsLacking } from "../../hooks";
import { t } from "../../i18n";
import { formatPins, formatSquareMiles } from "../../lib/territories/Wording";

type TerritoryRowProps = {
  territory: Territory;
  reps: string;
  coverage: Coverage | undefined;
  onPress(): void;
};

export function TerritoryRow(props: TerritoryRowProps): ReactNode {
  const { territory, reps } = props;
  const { pins = 0, unknocked = 0 } = props.coverage ?? {};
  const isUncounted = useIsLacking("cellTotals");
  const share = percentKnocked({ pins, unknocked });
  const facts = [
    !isUncounted && formatPins(pins),
    pins > 0 && t("territories.knocked", { share }),
    formatSquareMiles(territory.squareMiles),
  ];
  return (
    <ListRow
      leading={<Swatch colour={territory.colour} />}
      title={territory.name}
      detail={compact(facts).join(" · ")}
      onPress={props.onPress}
    >
      {reps ? (
        <Text variant="label" numberOfLines={2}>
          {reps}
        </Text>
      ) : (
        <Row>
          <Tag tone="caution" label={t("territories.unassigned")} />
        </Row>
      )}
    </ListRow>
  );
}
