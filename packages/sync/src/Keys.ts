/** Whose queue and copy these are. */
export type Owner = { userId: string; workspaceId: string };

export const ROOT = "sync/";

export type Keys = Record<"device" | "manifest" | "pages" | "queue", string>;

/** One owner's storage keys. `pages` and `queue` start many keys each. */
export function keysOf({ userId, workspaceId }: Owner): Keys {
  const home = `${ROOT}${userId}/${workspaceId}/`;
  return {
    device: `${home}device`,
    manifest: `${home}manifest`,
    pages: `${home}pages/`,
    queue: `${home}queue/`,
  };
}

export function ownerOf(key: string): Owner {
  const [, userId = "", workspaceId = ""] = key.split("/");
  return { userId, workspaceId };
}
