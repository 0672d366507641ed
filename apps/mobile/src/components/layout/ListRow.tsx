import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Space } from "../../constants";
import { usePalette } from "../../hooks";
import { Icon } from "../media";
import type { IconName } from "../media";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ListRowProps = {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of an icon: a status mark, a number, a thumbnail. */
  leading?: ReactNode;
  /** A tag or a figure, as part of what is tapped. */
  trailing?: ReactNode;
  /** Buttons of their own, beside what is tapped. */
  actions?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
  destructive?: boolean;
  /** It does something here and leads nowhere, so it has no arrow. */
  acts?: boolean;
  onPress?(): void;
};

/** One course of a list. It spans the screen: see `ListGroup` and `List`. */
export function ListRow(props: ListRowProps): ReactNode {
  const { icon, detail, destructive, acts, actions, onPress } = props;
  const { surface: backgroundColor, edge: borderColor } = usePalette();
  const content = (
    <>
      {icon && <Icon name={icon} colour={destructive ? "bad" : "chalk"} />}
      {props.leading}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text variant="strong" colour={destructive ? "bad" : "ink"}>
            {props.title}
          </Text>
          {detail ? (
            <Text variant="caption" colour="muted">
              {detail}
            </Text>
          ) : null}
          {props.children}
        </View>
        {props.trailing}
      </View>
    </>
  );

  return (
    <View style={[styles.course, { backgroundColor, borderColor }]}>
      {onPress ? (
        <Touchable style={styles.main} onPress={() => onPress()}>
          {content}
          {!acts && !actions && <Icon name="chevron-right" colour="muted" />}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

type ListGroupProps = { children: ReactNode };

/** A few rows within a scrolling screen or a sheet, run out to its edges. */
export function ListGroup({ children }: ListGroupProps): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -Space.l },
  course: { flexDirection: "row", borderBottomWidth: 2 },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: Space.m,
    minHeight: 56,
    paddingHorizontal: Space.l,
    paddingVertical: Space.m,
  },
  // In large text, what trails drops under the words and leaves them the width.
  middle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: Space.s,
  },
  words: { flexGrow: 1, flexBasis: "60%", gap: 2 },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: Space.s,
  },
});
