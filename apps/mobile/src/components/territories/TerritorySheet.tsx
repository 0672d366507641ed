import type { Territory } from "@hailstep/domain";
import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";
import { FirstFew, ListGroup, ListRow, Sheet, Swatch } from "..";

type TerritorySheetProps = {
  title: string;
  territories: readonly Territory[];
  onChoose(territory: Territory): void;
  onClose(): void;
};

/** One territory to choose: of the first few, or by search. */
export function TerritorySheet(props: TerritorySheetProps): ReactNode {
  const { territories, onChoose, ...sheet } = props;
  return (
    <Sheet {...sheet}>
      <FirstFew
        items={sortBy(territories, ["name"])}
        nameOf={({ name }) => name}
      >
        {(offered) => (
          <ListGroup>
            {offered.map((territory) => (
              <ListRow
                acts
                key={territory.id}
                leading={<Swatch colour={territory.colour} />}
                title={territory.name}
                onPress={() => onChoose(territory)}
              />
            ))}
          </ListGroup>
        )}
      </FirstFew>
    </Sheet>
  );
}
