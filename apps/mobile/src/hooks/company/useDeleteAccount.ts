import { useAccount, useServices } from "..";
import { t } from "../../i18n";
import { callServer } from "../../lib/firebase/Calls";
import { freeSpace } from "../../lib/sync/Replicas";
import { toast, useSession } from "../../stores";

const TIMEOUT_MS = 60_000;

/** Deletes the account on the server, and then all that this phone keeps of it. */
export function useDeleteAccount(): (typedEmail: string) => Promise<void> {
  const { firebase, store } = useServices();
  const { signOut } = useAccount();
  return async (typedEmail) => {
    const { user, workspaceId } = useSession.getState();
    if (!user) return;
    await callServer(firebase, "deleteAccount", { typedEmail }, TIMEOUT_MS);
    await signOut();
    toast(t("company.deleteAccount.done"));

    // This takes its turn after the open copy has closed, and stopped writing.
    if (workspaceId) await freeSpace(store, { userId: user.id, workspaceId });
    const own = (await store.getAllKeys()).filter((k) => k.includes(user.id));
    if (own.length > 0) await store.multiRemove(own);
  };
}
