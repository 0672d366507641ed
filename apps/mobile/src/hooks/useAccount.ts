import type { Profile, SignedIn } from "@hailstep/domain";
import { useQueryClient } from "@tanstack/react-query";
import { Image } from "expo-image";
import {
  closeAccount,
  openAccount,
  writeProfile,
} from "../lib/firebase/Account";
import { SIGNED_OUT, useSession } from "../stores";
import { useServices } from "./useServices";

type Account = {
  signIn(granted: SignedIn): Promise<void>;
  /** Leaves the user's queues on the phone, for when they come back. */
  signOut(): Promise<void>;
  saveProfile(fields: Partial<Profile>): Promise<void>;
};

export function useAccount(): Account {
  const { firebase } = useServices();
  const queries = useQueryClient();

  function forgetUser(): void {
    useSession.setState(SIGNED_OUT);
    queries.clear();
    void Image.clearDiskCache();
  }

  return {
    async signIn({ token, user }) {
      await openAccount(firebase, token);
      const former = useSession.getState().user;
      if (former && former.id !== user.id) forgetUser();
      useSession.setState({ user });
    },
    async signOut() {
      forgetUser();
      await closeAccount(firebase);
    },
    async saveProfile(fields) {
      const userId = useSession.getState().user?.id;
      if (!userId) return;
      await writeProfile(firebase, userId, fields);
      useSession.setState(({ user }) =>
        user?.id === userId ? { user: { ...user, ...fields } } : {},
      );
    },
  };
}
