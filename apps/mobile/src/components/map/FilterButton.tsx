import { isEqual } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import { t } from "../../i18n";
import { NO_FILTERS, useFilters } from "../../stores/Filters";
import { Chip } from "../forms";
import { Icon } from "../media";
import { FilterSheet } from "./FilterSheet";

const UNSET: Record<string, unknown> = {
  ...NO_FILTERS.weather,
  ...NO_FILTERS.pins,
};

/** It stands out, and says how many, while any filter is set. */
export function FilterButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { weather, pins } = useFilters();
  const { length: count } = Object.entries({ ...weather, ...pins }).filter(
    ([name, value]) => !isEqual(value, UNSET[name]),
  );
  return (
    <>
      <Chip
        role="button"
        label={t(count ? "map.filters.some" : "map.filters.title", { count })}
        leading={
          <Icon
            name="tune-variant"
            size={20}
            colour={count ? "onChalk" : "chalk"}
          />
        }
        selected={count > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
