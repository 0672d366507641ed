import type { Stop } from "@hailstep/domain";
import { useState } from "react";
import type { ReactElement, ReactNode } from "react";
import type { FlatList } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, {
  useReorderableDrag,
} from "react-native-reorderable-list";
import { Icon, ListGroup, ListRow, Sheet, Touchable } from "../..";
import type { IconName } from "../..";
import { Column } from "../../../constants";
import { useFieldInView } from "../../../hooks/useFieldInView";
import { t } from "../../../i18n";
import type { TextKey } from "../../../i18n";
import { shortDoor } from "../../../lib/Format";
import { StopNumber } from "../StopNumber";

type PlannedStopProps = { stop: Stop; index: number; onPress(): void };

function PlannedStop({ stop, index, onPress }: PlannedStopProps): ReactNode {
  const drag = useReorderableDrag();
  const door = shortDoor(stop);
  return (
    <ListRow
      leading={<StopNumber index={index} />}
      title={door}
      onPress={onPress}
      actions={
        <Touchable
          aria-label={t("routes.stop.drag", { door })}
          style={{ alignItems: "center", justifyContent: "center" }}
          onPressIn={drag}
        >
          <Icon name="drag-horizontal-variant" colour="muted" />
        </Touchable>
      }
    />
  );
}

type PlannedStopsProps = {
  stops: Stop[];
  header: ReactElement;
  onMove(from: number, to: number): void;
  onStartAt(pinId: string): void;
  onLeaveOut(pinId: string): void;
};

/** Stops to drag into order. A tap on one does the same without dragging. */
export function PlannedStops(props: PlannedStopsProps): ReactNode {
  const { stops, onMove } = props;
  // A sideways swipe is left for going back.
  const [pan] = useState(() => Gesture.Pan().activeOffsetY([-10, 10]));
  const scroller = useFieldInView<FlatList<Stop>>();
  const [openId, setOpenId] = useState<string | null>(null);
  const at = stops.findIndex(({ id }) => id === openId);
  const open = stops[at];

  const action = (
    icon: IconName,
    words: TextKey,
    act: () => void,
  ): ReactNode => (
    <ListRow
      acts
      icon={icon}
      title={t(words)}
      onPress={() => {
        setOpenId(null);
        act();
      }}
    />
  );

  return (
    <>
      <ReorderableList
        {...scroller}
        data={stops}
        keyExtractor={({ id }) => id}
        panGesture={pan}
        contentContainerStyle={Column}
        ListHeaderComponent={props.header}
        renderItem={({ item, index }) => (
          <PlannedStop
            stop={item}
            index={index}
            onPress={() => setOpenId(item.id)}
          />
        )}
        onReorder={({ from, to }) => onMove(from, to)}
      />
      {open && (
        <Sheet title={shortDoor(open)} onClose={() => setOpenId(null)}>
          <ListGroup>
            {action("flag-variant", "routes.stop.start", () =>
              props.onStartAt(open.id),
            )}
            {at > 0 &&
              action("arrow-up", "routes.stop.earlier", () =>
                onMove(at, at - 1),
              )}
            {at < stops.length - 1 &&
              action("arrow-down", "routes.stop.later", () =>
                onMove(at, at + 1),
              )}
            {action("close", "routes.stop.leaveOut", () =>
              props.onLeaveOut(open.id),
            )}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
