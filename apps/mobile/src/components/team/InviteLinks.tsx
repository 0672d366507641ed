import { codeInLink } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Linking } from "react-native";
import { takeLaunchLink } from "../../stores/LaunchLink";

/** Opens an invite's link. It only fills the code in: no link signs anyone in. */
export function InviteLinks(): null {
  const navigation = useNavigation();
  useEffect(() => {
    function open(link: string | null): void {
      const code = link && codeInLink(link);
      if (code) navigation.navigate("AcceptInvite", { code });
    }
    void takeLaunchLink().then(open);
    const links = Linking.addEventListener("url", ({ url }) => open(url));
    return () => links.remove();
  }, [navigation]);
  return null;
}
