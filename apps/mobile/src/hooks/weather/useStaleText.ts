import { WHOLE_TOKEN, isStale } from "@hailstep/domain";
import { compact } from "es-toolkit";
import { t } from "../../i18n";
import { formatFromNow } from "../../lib/Format";
import { useTokenRows } from "../sync";
import { useNow } from "../useNow";

/** What to say while a source is failing, or has not been heard of for too long. */
export function useStaleText(): string | undefined {
  const now = useNow();
  const { rows } = useTokenRows("sourceHealth", [WHOLE_TOKEN]);
  const stale = rows.filter((health) => isStale(health, now));
  if (stale.length === 0) return undefined;

  const [oldest] = compact(stale.map(({ updatedAt }) => updatedAt)).sort();
  const sources = stale.map(({ id }) => t(`weather.feed.${id}`)).join(", ");
  return oldest
    ? t("weather.stale", { when: formatFromNow(oldest, now), sources })
    : t("weather.unreached", { sources });
}
