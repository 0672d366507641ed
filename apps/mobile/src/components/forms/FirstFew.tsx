import { useState } from "react";
import type { ReactNode } from "react";
import { t } from "../../i18n";
import { formatCount } from "../../lib/Format";
import { FEW, matches } from "../../lib/Search";
import { Stack } from "../layout/Stack";
import { Text } from "../layout/Text";
import { SearchBox } from "./SearchBox";

type FirstFewProps<Item> = {
  items: readonly Item[];
  nameOf(item: Item): string;
  /** Those chosen stay on offer, whatever is typed. */
  isChosen?(item: Item): boolean;
  /** For a field of a form, whose label comes first. */
  searchesBelow?: boolean;
  children(offered: Item[]): ReactNode;
};

/** Offers the first few of a long list, and a search that finds the others. */
export function FirstFew<Item>(props: FirstFewProps<Item>): ReactNode {
  const { items, nameOf, isChosen, searchesBelow } = props;
  const [typed, setTyped] = useState("");
  const found = items.filter((it) => matches(typed, nameOf(it))).slice(0, FEW);
  const offered = items.filter((it) => found.includes(it) || isChosen?.(it));
  const search = (typed !== "" || items.length > FEW) && (
    <>
      <SearchBox
        label={t("common.searchAll", { total: formatCount(items.length) })}
        value={typed}
        onChange={setTyped}
      />
      {found.length === 0 && (
        <Text aria-live="polite" variant="caption" colour="muted">
          {t("common.noMatch")}
        </Text>
      )}
    </>
  );
  return (
    <Stack>
      {!searchesBelow && search}
      {props.children(offered)}
      {searchesBelow && search}
    </Stack>
  );
}
