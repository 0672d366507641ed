import { WHOLE_TOKEN, isStale } from "@hailstep/domain";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { Callout } from "..";
import { useNow, useTokenRows } from "../../hooks";
import { t } from "../../i18n";
import { formatFromNow } from "../../lib/Format";

/** Shown while a source is failing, or nothing has been heard of it for too long. */
export function StaleNotice(): ReactNode {
  const now = useNow();
  const stale = useTokenRows("sourceHealth", [WHOLE_TOKEN]).rows.filter(
    (health) => isStale(health, now),
  );
  if (stale.length === 0) return null;

  const [oldest] = compact(stale.map(({ updatedAt }) => updatedAt)).sort();
  const sources = stale.map(({ id }) => t(`weather.feed.${id}`)).join(", ");
  const when = oldest && formatFromNow(oldest, now);
  return (
    <Callout
      tone="caution"
      text={
        when
          ? t("weather.stale", { when, sources })
          : t("weather.unreached", { sources })
      }
    />
  );
}
