import type { Territory } from "@hailstep/domain";
import { sortBy } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import { ListGroup, ListRow, SearchBox, Sheet, Swatch, Text } from "..";
import { t } from "../../i18n";
import { FEW, matches } from "../../lib/Search";

type TerritorySheetProps = {
  title: string;
  territories: readonly Territory[];
  onChoose(territory: Territory): void;
  onClose(): void;
};

/** One territory to choose: of the first few, or by search. */
export function TerritorySheet(props: TerritorySheetProps): ReactNode {
  const { territories, onChoose, ...sheet } = props;
  const [typed, setTyped] = useState("");
  const found = territories.filter(({ name }) => matches(typed, name));
  const shown = sortBy(found, ["name"]).slice(0, FEW);
  return (
    <Sheet {...sheet}>
      {territories.length > FEW && (
        <>
          <SearchBox
            label={t("common.search")}
            value={typed}
            onChange={setTyped}
          />
          <Text variant="caption" colour="muted">
            {found.length === 0
              ? t("territories.noneFound")
              : t("common.progress", {
                  done: shown.length,
                  total: found.length,
                })}
          </Text>
        </>
      )}
      <ListGroup>
        {shown.map((territory) => (
          <ListRow
            acts
            key={territory.id}
            leading={<Swatch colour={territory.colour} />}
            title={territory.name}
            onPress={() => onChoose(territory)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
