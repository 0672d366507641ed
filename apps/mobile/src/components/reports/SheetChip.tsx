import { useState } from "react";
import type { ReactNode } from "react";
import { Chip, Icon, Sheet } from "..";
import type { IconName } from "..";

export type SheetChipProps = {
  title: string;
  label: string;
  icon: IconName;
  children(close: () => void): ReactNode;
};

export function SheetChip({
  title,
  label,
  icon,
  children,
}: SheetChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        role="button"
        label={label}
        leading={<Icon name={icon} colour="chalk" size={18} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}
