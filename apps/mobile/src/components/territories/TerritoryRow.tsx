import type { Coverage, Territory } from "@hailstep/domain";
import { percentKnocked } from "@hailstep/domain";
import { compact } from "es-toolkit";
import { memo } from "react";
import type { ReactNode } from "react";
import { ListRow, Row, Swatch, Tag, Text } from "..";
import { useIsLacking } from "../../hooks";
import { t } from "../../i18n";
import { formatPins, formatSquareMiles } from "../../lib/territories/Wording";

type TerritoryRowProps = Partial<Coverage> & {
  territory: Territory;
  reps: string;
  onOpen(territoryId: string): void;
};

export const TerritoryRow = memo(function TerritoryRow(
  props: TerritoryRowProps,
): ReactNode {
  const { territory, reps, pins = 0, unknocked = 0 } = props;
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
      onPress={() => props.onOpen(territory.id)}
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
});
