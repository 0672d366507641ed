import { useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "..";
import { CREDITS_HEIGHT, Column } from "../../constants";
import { usePalette } from "../../hooks";
import { useToastLift } from "../../hooks/useToastClearance";
import { t } from "../../i18n";
import { ToolButton } from "./ToolButton";

/** A tool that is given no action is disabled. */
type OutlineToolsProps = {
  isTracing: boolean;
  /** Whether erasing takes only the selected corner. */
  erasesCorner: boolean;
  onTrace(): void;
  onAnother?(): void;
  onErase?(): void;
  onUndo?(): void;
};

export function OutlineTools(props: OutlineToolsProps): ReactNode {
  const { isTracing, erasesCorner } = props;
  const [height, setHeight] = useState(0);
  useToastLift(height + CREDITS_HEIGHT);
  return (
    <View
      style={{ backgroundColor: usePalette().surface }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Row style={[Column, { gap: 0, alignItems: "stretch" }]}>
        <ToolButton
          icon="gesture"
          label={t("territories.editor.trace")}
          isOn={isTracing}
          onPress={props.onTrace}
        />
        <ToolButton
          icon="shape-polygon-plus"
          label={t("territories.editor.another")}
          onPress={props.onAnother}
        />
        <ToolButton
          icon={erasesCorner ? "vector-point-minus" : "eraser"}
          label={t(erasesCorner ? "territories.editor.remove" : "common.clear")}
          onPress={props.onErase}
        />
        <ToolButton
          icon="undo"
          label={t("common.undo")}
          onPress={props.onUndo}
        />
      </Row>
    </View>
  );
}
