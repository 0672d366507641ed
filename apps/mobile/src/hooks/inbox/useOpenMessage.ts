import type { Message } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { tCode } from "../../i18n";
import { enterWorkspace, toast, useSession } from "../../stores";
import { useShowOnMap } from "../map/useShowOnMap";
import { useReplica } from "../sync";
import { useInbox } from "./useInbox";

/** Marks a message as read, and goes to what it tells of. */
export function useOpenMessage(): (message: Message) => Promise<void> {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const replica = useReplica();
  const { markRead } = useInbox();

  return async (message) => {
    markRead([message]);
    const { content } = message;
    const { workspaces, workspaceId } = useSession.getState();
    if (content.kind === "storm") {
      return navigation.navigate("Storm", { stormId: content.stormId });
    }
    if (message.workspaceId !== workspaceId) {
      const other = workspaces.find(({ id }) => id === message.workspaceId);
      return other ? enterWorkspace(other) : toast(tCode("not_member"));
    }
    if (content.kind === "route_assigned") {
      return navigation.navigate("RouteRunner", { routeId: content.routeId });
    }
    const territory = await replica.read((view) =>
      view.get("territories", content.territoryId),
    );
    return territory ? showOnMap(territory.bounds) : toast(tCode("not_found"));
  };
}
