import type { MessageContent } from "@hailstep/domain";
import { compact } from "es-toolkit";
import { t } from "../../i18n";
import { formatDateTime } from "../Format";
import { localDate, strengthOf, upTo } from "../weather";

export function wordMessage(content: MessageContent): {
  title: string;
  body: string;
} {
  switch (content.kind) {
    case "route_assigned":
      return {
        title: t("inbox.route", { name: content.name }),
        body: t("inbox.stops", { count: content.stops }),
      };
    case "territory_assigned":
      return {
        title: t("inbox.territory", { name: content.name }),
        body: t("inbox.territoryBody"),
      };
    case "restore_unfinished":
      return {
        title: t("inbox.restore"),
        body: t("inbox.restoreBody", {
          time: formatDateTime(content.backupAt),
        }),
      };
    case "storm": {
      const { hailInches, windMph, place, touched, name } = content;
      const storm = upTo(strengthOf(hailInches, windMph));
      const facts = compact([
        t(`inbox.touched.${touched}`, { name }),
        localDate(content),
        content.isSample && t("weather.sample"),
      ]);
      return {
        title: place ? t("inbox.storm", { storm, place }) : storm,
        body: facts.join(" · "),
      };
    }
  }
}
