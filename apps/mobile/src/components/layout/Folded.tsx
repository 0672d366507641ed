import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../forms/Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type FoldedProps = {
  brief: string;
  text: string;
  action?: { label: string; onPress(): void };
  /** Draws the few words that stand for the message. */
  children(words: string): ReactNode;
};

/** A message that would hide a map in large text: a tap on a few words opens it. */
export function Folded(props: FoldedProps): ReactNode {
  const { brief, text, action } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${brief}: ${text}`}
        style={styles.brief}
        onPress={() => setIsOpen(true)}
      >
        {props.children(`${brief}\u00A0›`)}
      </Touchable>
      {isOpen && (
        <Sheet title={brief} onClose={() => setIsOpen(false)}>
          <Text>{text}</Text>
          {action && (
            <Button
              label={action.label}
              onPress={() => {
                setIsOpen(false);
                action.onPress();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  brief: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
});
