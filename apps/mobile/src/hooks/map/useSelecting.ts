import type { Pin } from "@hailstep/domain";
import type { Area } from "@hailstep/geo";
import { useNavigation } from "@react-navigation/native";
import { union } from "es-toolkit";
import { useMemo, useState } from "react";
import { t } from "../../i18n";
import { selectPins, toast, togglePin, useSelection } from "../../stores";
import { useMember } from "../sync";

export type Selecting = {
  /** Null unless pins are being selected. */
  chosen: ReadonlySet<string> | null;
  /** With the lasso a finger draws. By hand it moves the map and taps pins. */
  isLasso: boolean;
  takeUp(tool: "lasso" | "hand"): void;
  /** What was last drawn around. */
  loop: Area | null;
  add(pins: readonly Pin[], loop?: Area): void;
  toggle(pin: Pin): void;
  buildRoute(): void;
  stop(): void;
};

/** Choosing the doors of a route. A do-not-knock pin is never among them. */
export function useSelecting(): Selecting {
  const navigation = useNavigation();
  const { isAdmin } = useMember();
  const { pinIds } = useSelection();
  const [tool, takeUp] = useState<"lasso" | "hand" | null>(null);
  const [loop, setLoop] = useState<Area | null>(null);
  const isOn = tool !== null || pinIds.length > 0;

  function putDown(): void {
    takeUp(null);
    setLoop(null);
  }

  return {
    chosen: useMemo(() => (isOn ? new Set(pinIds) : null), [isOn, pinIds]),
    isLasso: tool === "lasso",
    takeUp,
    loop,
    add(pins, drawn) {
      setLoop(drawn ?? null);
      const allowed = pins.filter(({ doNotKnock }) => !doNotKnock);
      const offersHouses = isAdmin && drawn;
      if (allowed.length === 0 && !offersHouses) toast(t("map.select.none"));
      selectPins(
        union(
          pinIds,
          allowed.map(({ id }) => id),
        ),
      );
      takeUp("hand");
    },
    toggle({ id, doNotKnock }) {
      if (doNotKnock && !pinIds.includes(id)) toast(t("pins.mark.warning"));
      else togglePin(id);
      takeUp("hand");
    },
    buildRoute() {
      putDown();
      navigation.navigate("RouteBuilder");
    },
    stop() {
      putDown();
      selectPins([]);
    },
  };
}
