import { useState } from "react";
import type { ReactNode } from "react";
import { useMember, useTeam } from "../../hooks";
import { t } from "../../i18n";
import { Button, Chip } from "../forms";
import { Icon } from "../media";
import { RepSheet } from "./RepSheet";

type RepFilterProps = {
  /** Null is everyone. */
  value: string | null;
  onChange(userId: string | null): void;
};

export function RepFilter({ value, onChange }: RepFilterProps): ReactNode {
  const { userId } = useMember();
  const { nameOf } = useTeam();
  const [isOpen, setIsOpen] = useState(false);
  const name = value === userId ? t("common.me") : value && nameOf(value);
  return (
    <>
      <Chip
        role="button"
        label={name?.split(" ")[0] ?? t("common.everyone")}
        leading={
          <Icon name="account-filter-outline" colour="chalk" size={20} />
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RepSheet
          title={t("deals.board.filter")}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        >
          <Button
            kind="secondary"
            label={t("deals.board.everyone")}
            onPress={() => {
              onChange(null);
              setIsOpen(false);
            }}
          />
        </RepSheet>
      )}
    </>
  );
}
