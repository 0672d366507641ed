import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { t } from "../../i18n";
import { queuePictures } from "../../lib/photos/Intake";
import {
  interruptedErrand,
  rememberErrand,
  survivingPictures,
} from "../../lib/photos/Picker";
import { confirm, toastError } from "../../stores";
import { useMember } from "../sync";
import { useServices } from "../useServices";
import { usePhotoQueue } from "./usePhotoQueue";

/** Where the app died with the picker open, keeps what survived and says so. */
export function useInterruptedPick(): void {
  const { store } = useServices();
  const { userId, workspaceId } = useMember();
  const queue = usePhotoQueue();
  const navigation = useNavigation();

  useEffect(() => {
    async function resume(): Promise<void> {
      const owner = { userId, workspaceId };
      const errand = await interruptedErrand(store, owner);
      if (!errand) return;
      const pictures = await survivingPictures(errand);
      const shared = { ...errand, authorId: userId };
      const failures = await queuePictures(queue, pictures, shared);
      await rememberErrand(store, owner, null);

      const fate = pictures.length > failures.length ? "recovered" : "lost";
      const goesBack = await confirm({
        title: t(`photos.interrupted.${fate}`),
        message: t(`photos.interrupted.${fate}Message`),
        action: t("photos.interrupted.action"),
      });
      if (!goesBack) return;
      const { pinId, dealId } = errand;
      if (dealId) navigation.navigate("Deal", { pinId, dealId });
      else navigation.navigate("Photos", { pinId });
    }
    resume().catch(toastError);
  }, [store, queue, navigation, userId, workspaceId]);
}
