import { useEffect } from "react";
import type { ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { Space } from "../../constants";
import { t } from "../../i18n";
import { useFeedback } from "../../stores";
import { Button, ButtonRow } from "../forms";
import { Panel, Text } from "../layout";

/** The dialog that `confirm` asks in. */
export function Questions(): ReactNode {
  const question = useFeedback((feedback) => feedback.question);
  // The keyboard would lie over the answers.
  useEffect(() => void (question && Keyboard.dismiss()), [question]);
  if (!question) return null;
  const { title, message, action, destructive, answer } = question;
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t("common.dismiss")}
        contentContainerStyle={styles.frame}
        onDismiss={() => answer(false)}
      >
        <Panel role="alertdialog" aria-label={title} style={styles.panel}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <ScrollView tabIndex={0}>
            <Text>{message}</Text>
          </ScrollView>
          <ButtonRow>
            <Button
              kind="plain"
              label={t("common.cancel")}
              onPress={() => answer(false)}
            />
            <Button
              kind={destructive ? "destructive" : "primary"}
              label={action}
              onPress={() => answer(true)}
            />
          </ButtonRow>
        </Panel>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { width: "90%", maxWidth: 440, maxHeight: "90%", alignSelf: "center" },
  panel: { flexShrink: 1, gap: Space.l },
});
