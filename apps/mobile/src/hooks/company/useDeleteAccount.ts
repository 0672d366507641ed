import { useAccount, useServices } from "..";
import { t } from "../../i18n";
import { callServer } from "../../lib/firebase/Calls";
import { PhotoQueue } from "../../lib/photos/PhotoQueue";
import { freeSpace } from "../../lib/sync/Replicas";
import { toast, useSession } from "../../stores";

const TIMEOUT_MS = 60_000;

/** Deletes the account on the server, and then all that this phone keeps of it. */
export function useDeleteAccount(): (typedEmail: string) => Promise<void> {
  const { firebase, store, photoFiles } = useServices();
  const { signOut } = useAccount();
  return async (typedEmail) => {
    const { user, workspaces } = useSession.getState();
    if (!user) return;
    await callServer(firebase, "deleteAccount", { typedEmail }, TIMEOUT_MS);
    await signOut();
    toast(t("company.deleteAccount.done"));

    for (const { id: workspaceId } of workspaces) {
      const owner = { userId: user.id, workspaceId };
      // This takes its turn after an open copy has closed, and stopped writing.
      await freeSpace(store, owner);
      const queue = new PhotoQueue(store, photoFiles, owner);
      await queue.opened;
      for (const { id } of queue.photos.getState()) await queue.remove(id);
    }
    const own = (await store.getAllKeys()).filter((k) => k.includes(user.id));
    if (own.length > 0) await store.multiRemove(own);
  };
}
