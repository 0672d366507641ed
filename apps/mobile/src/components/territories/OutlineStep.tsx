import { boundsOf } from "@hailstep/geo";
import type { Area, Bounds } from "@hailstep/geo";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, Row, Screen } from "..";
import { useRows } from "../../hooks";
import { usePinDots } from "../../hooks/territories/usePinCounts";
import { useTerritoryShapes } from "../../hooks/territories/useTerritoryShapes";
import { t } from "../../i18n";
import { extentOf } from "../../lib/territories/Extent";
import { OutlineEditor } from "./OutlineEditor";
import { OutlineFacts } from "./OutlineFacts";

type OutlineStepProps = {
  territoryId: string;
  colour: string;
  area: Area | null;
  onChange(area: Area | null): void;
  onDone(): void;
};

/** Draws a territory among its neighbours and the team's pins. */
export function OutlineStep(props: OutlineStepProps): ReactNode {
  const { territoryId, area } = props;
  const { rows: territories } = useRows("territories");
  const { rows: totals } = useRows("cellTotals");
  const [fit] = useState(() =>
    area ? boundsOf(area) : extentOf(territories, totals),
  );
  const [inView, setInView] = useState<Bounds | null>(null);
  return (
    <Screen
      scrolls={false}
      footer={
        <Row>
          <OutlineFacts area={area} />
          <Button
            icon="check"
            label={t("common.continue")}
            disabled={!area}
            onPress={props.onDone}
          />
        </Row>
      }
    >
      <OutlineEditor
        fit={fit}
        initial={area}
        colour={props.colour}
        shapes={useTerritoryShapes(territories).filter(
          ({ id }) => id !== territoryId,
        )}
        dots={usePinDots(inView)}
        onChange={props.onChange}
        onViewportChange={({ bounds }) => setInView(bounds)}
      />
    </Screen>
  );
}
