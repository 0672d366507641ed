import { boundsOf } from "@hailstep/geo";
import type { Area } from "@hailstep/geo";
import { useState } from "react";
import type { ReactNode } from "react";
import { Row, Screen, YieldingButton } from "..";
import { useHouseLayer } from "../../hooks/map/useHouseLayer";
import { useOpeningAsTab } from "../../hooks/map/useOpening";
import { useTerritoryLayer } from "../../hooks/map/useTerritoryLayer";
import { useWeatherLayer } from "../../hooks/map/useWeatherLayer";
import { usePinDots } from "../../hooks/territories/usePinCounts";
import { t } from "../../i18n";
import type { Viewport } from "../../map";
import { OutlineEditor } from "./OutlineEditor";
import { OutlineFacts } from "./OutlineFacts";

type OutlineStepProps = {
  territoryId: string;
  colour: string;
  area: Area | null;
  onChange(area: Area | null): void;
  onDone(): void;
};

/** Draws a territory among its neighbours, the pins, the houses and the hail. */
export function OutlineStep(props: OutlineStepProps): ReactNode {
  const { territoryId, area } = props;
  const [drawn] = useState(() => area && boundsOf(area));
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const opening = useOpeningAsTab(viewport);
  const weather = useWeatherLayer(viewport);
  const pins = usePinDots(viewport?.bounds ?? null);
  const houses = useHouseLayer(viewport);
  const neighbours = useTerritoryLayer(viewport).shapes.filter(
    ({ id }) => id !== territoryId,
  );
  return (
    <Screen
      scrolls={false}
      footer={
        <Row>
          <OutlineFacts area={area} />
          <YieldingButton
            icon="check"
            yieldsTo="check"
            label={t("common.continue")}
            disabled={!area}
            onPress={props.onDone}
          />
        </Row>
      }
    >
      <OutlineEditor
        fit={drawn ?? opening}
        initial={area}
        colour={props.colour}
        shapes={[...weather.shapes, ...neighbours]}
        dots={[...houses, ...pins]}
        onChange={props.onChange}
        onViewportChange={setViewport}
      />
    </Screen>
  );
}
