import type { DealDetails } from "@hailstep/domain";
import type { ReactNode } from "react";
import { t } from "../../i18n";
import { wordDetail } from "../../lib/deals/Wording";
import type { DetailName } from "../../lib/deals/Wording";
import { Fact } from "../layout";

type DetailFactsProps = {
  details: Partial<DealDetails>;
  names: readonly DetailName[];
};

/** Those of these details that have been filled in. */
export function DetailFacts({ details, names }: DetailFactsProps): ReactNode {
  return names.map((name) => {
    const value = wordDetail(details, name);
    const label = t(`deals.fields.${name}`);
    return value ? <Fact key={name} label={label} value={value} /> : null;
  });
}
