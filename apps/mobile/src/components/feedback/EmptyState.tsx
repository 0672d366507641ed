import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Space } from "../../constants";
import { Stack, Text } from "../layout";
import { Icon, Steps } from "../media";
import type { IconName } from "../media";

type EmptyStateProps = {
  title: string;
  /** What to do next. */
  message: string;
  icon?: IconName;
  /** The button that does it. */
  children?: ReactNode;
};

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { title, message, icon, children } = props;
  return (
    <Stack gap="m" style={styles.state}>
      {icon ? (
        <Icon name={icon} colour="muted" size={56} />
      ) : (
        <Steps size={80} />
      )}
      <Text centred role="heading" variant="title">
        {title}
      </Text>
      <Text centred colour="muted" style={styles.message}>
        {message}
      </Text>
      {children ? <Stack style={styles.actions}>{children}</Stack> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: Space.xl,
  },
  actions: { minWidth: 200, maxWidth: "100%", marginTop: Space.xs },
  message: { maxWidth: 420 },
});
