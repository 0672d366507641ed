import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import type { ViewStyle } from "react-native";
import { BAR_TEXT_GROWTH, Fonts, Shingle, TOUCH_SIZE } from "../constants";
import { MARK_SIZE, MapColours, SMALL_MARK_SIZE } from "../lib/map/Marks";
import type { LabelLook, MarkerLook } from "../lib/map/Surface";
import { StatusMark } from "./StatusMark";

const { chalk, white } = MapColours;
/** Labels on neighbouring roofs would hide one another. A list repeats them. */
const UNSPACED_GROWTH = 1.3;

function disc(size: number, fill: string, rim: string): ViewStyle {
  return {
    ...styles.centred,
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: 3,
    backgroundColor: fill,
    borderColor: rim,
  };
}

function Label(props: LabelLook): ReactNode {
  const { text, colour, ink = white, shape = "round", note } = props;
  const growth = props.isSpaced ? BAR_TEXT_GROWTH : UNSPACED_GROWTH;
  return (
    <View style={[styles[shape], styles.label, { backgroundColor: colour }]}>
      <Text
        maxFontSizeMultiplier={growth}
        style={[styles.text, { color: ink }]}
      >
        {text}
      </Text>
      {note ? (
        <Text maxFontSizeMultiplier={growth} style={[styles.text, styles.note]}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

type MarkerFaceProps = { look: MarkerLook };

/** What both surfaces draw for a marker, centred on its place. */
export function MarkerFace({ look }: MarkerFaceProps): ReactNode {
  switch (look.kind) {
    case "pin": {
      const size = look.isSmall ? SMALL_MARK_SIZE : MARK_SIZE;
      return (
        <View style={look.isSelected && disc(size + 6, chalk, MapColours.line)}>
          <StatusMark
            mark={look.mark}
            hasFollowUp={look.hasFollowUp}
            size={size}
          />
        </View>
      );
    }
    case "label":
      return <Label {...look} />;
    case "handle": {
      const [fill, rim] = look.isSelected ? [chalk, white] : [white, chalk];
      return (
        <View collapsable={false} style={[styles.centred, styles.grip]}>
          <View style={disc(look.isMinor ? 14 : 24, fill, rim)} />
        </View>
      );
    }
    case "position":
      return <View style={disc(20, MapColours.position, white)} />;
  }
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  grip: { width: TOUCH_SIZE, height: TOUCH_SIZE },
  round: { borderRadius: 20, minWidth: 30 },
  tab: { ...Shingle, minWidth: 36 },
  label: {
    overflow: "hidden",
    borderColor: white,
    borderWidth: 2,
    borderBottomWidth: 2,
  },
  text: {
    fontFamily: Fonts.bold,
    fontSize: 15,
    lineHeight: 18,
    paddingVertical: 4,
    paddingHorizontal: 5,
    textAlign: "center",
  },
  note: {
    fontSize: 12,
    lineHeight: 15,
    paddingVertical: 0,
    paddingHorizontal: 3,
    color: chalk,
    backgroundColor: white,
  },
});
