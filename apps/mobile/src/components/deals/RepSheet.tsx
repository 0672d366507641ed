import type { ReactNode } from "react";
import { t } from "../../i18n";
import { Sheet } from "../layout";
import { PersonChoice } from "../team";

type RepSheetProps = {
  title: string;
  value: string | null;
  children?: ReactNode;
  onChange(userId: string): void;
  onClose(): void;
};

export function RepSheet(props: RepSheetProps): ReactNode {
  const { title, value, children, onChange, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <PersonChoice
        label={t("common.role.rep")}
        value={value}
        onChange={(userId) => {
          onChange(userId);
          onClose();
        }}
      />
      {children}
    </Sheet>
  );
}
