import type { Errand } from "@hailstep/domain";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconButton, Row, Tag, Text, Touchable } from "..";
import { Space } from "../../constants";
import { useMember, usePalette, useRow, useSave, useTeam } from "../../hooks";
import type { OneAtATime } from "../../hooks";
import { t } from "../../i18n";
import { shortDoor } from "../../lib/Format";
import { formatDue } from "../../lib/followUps/Wording";
import { callPhone, navigateTo } from "../../lib/Links";
import { offerUndo } from "../../stores";

type ErrandRowProps = {
  errand: Errand;
  now: Date;
  /** Shared by a list, whose next row takes the place of one that is done. */
  taps: OneAtATime;
  onPress(): void;
  onReschedule(): void;
};

/** A follow-up or an appointment, over the things that a rep does about it. */
export function ErrandRow(props: ErrandRowProps): ReactNode {
  const { kind, id, pinId, assigneeId, at, door, contact, note } = props.errand;
  const { surface: backgroundColor, edge: borderColor } = usePalette();
  const { userId, isAdmin } = useMember();
  const { nameOf } = useTeam();
  const pin = useRow("pins", pinId).row;
  const save = useSave();
  const isMine = assigneeId === userId;
  const isLate = kind === "followUp" && new Date(at) < props.now;
  const details = compact([contact?.name, note]).join(" · ");

  async function complete(): Promise<void> {
    const ids = { followUpId: id, pinId };
    await save("completeFollowUp", ids);
    offerUndo(t("changes.completeFollowUp"), () => save("reopenFollowUp", ids));
  }

  return (
    <View
      role="group"
      aria-label={shortDoor(door)}
      style={[styles.course, { backgroundColor, borderColor }]}
    >
      <Touchable style={styles.words} onPress={() => props.onPress()}>
        <Row wrap>
          <Text variant="label" colour={isLate ? "bad" : "muted"}>
            {formatDue(at, props.now)}
          </Text>
          {kind === "appointment" && (
            <Tag tone="good" label={t("common.outcome.appointment")} />
          )}
          {pin?.doNotKnock && <Tag tone="bad" label={t("pins.doNotKnock")} />}
          {!isMine && <Tag icon="account" label={nameOf(assigneeId)} />}
        </Row>
        <Text variant="heading">{shortDoor(door)}</Text>
        {details ? <Text numberOfLines={3}>{details}</Text> : null}
      </Touchable>
      <Row wrap style={styles.actions}>
        {contact?.phone ? (
          <IconButton
            icon="phone"
            label={t("common.call")}
            onPress={() => callPhone(contact.phone)}
          />
        ) : null}
        <IconButton
          icon="navigation-variant"
          label={t("common.navigate")}
          onPress={() => navigateTo(door)}
        />
        {kind === "followUp" && (isMine || isAdmin) && (
          <Row wrap style={styles.changes}>
            <Button
              kind="plain"
              label={t("followUps.reschedule")}
              onPress={props.onReschedule}
            />
            <Button
              kind="plain"
              icon="check-bold"
              label={t("common.done")}
              disabled={props.taps.isResting}
              onPress={() => props.taps.run(complete)}
            />
          </Row>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  course: { borderBottomWidth: 2 },
  words: { gap: 2, paddingHorizontal: Space.l, paddingTop: Space.m },
  actions: { gap: 0, paddingHorizontal: Space.xs },
  changes: { gap: 0, flexShrink: 1, marginLeft: "auto" },
});
