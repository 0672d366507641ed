import { isAdmin } from "@hailstep/domain";
import type { Message, Territory } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { delay } from "es-toolkit";
import { tCode } from "../../i18n";
import type { AppReplica } from "../../lib/sync/Model";
import { enterWorkspace, toast, useSession } from "../../stores";
import { useShowOnMap } from "../map/useShowOnMap";
import { useReplica } from "../sync";
import { useInbox } from "./useInbox";

const LOOK_EVERY_MS = 100;
const LONGEST_WAIT_MS = 15_000;

/** A message can outrun its territory, so a pull that is under way is awaited. */
async function territoryOnceIn(
  replica: AppReplica,
  id: string,
): Promise<Territory | undefined> {
  for (let waited = 0; ; waited += LOOK_EVERY_MS) {
    const { isCatchingUp, connection } = replica.status;
    const mayCome =
      isCatchingUp && connection !== "offline" && waited < LONGEST_WAIT_MS;
    const territory = await replica.read((view) => view.get("territories", id));
    if (territory || !mayCome) return territory;
    await delay(LOOK_EVERY_MS);
  }
}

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
    if (content.kind === "restore_unfinished") {
      return isAdmin(replica.standing.membership)
        ? navigation.navigate("Backups")
        : toast(tCode("admins_only"));
    }
    const territory = await territoryOnceIn(replica, content.territoryId);
    return territory ? showOnMap(territory.bounds) : toast(tCode("not_found"));
  };
}
