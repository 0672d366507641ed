import type { ComponentProps, ReactNode } from "react";
import { useTextSize } from "../../hooks/useTextSize";
import type { IconName } from "../media";
import { Button } from "./Button";
import { IconButton } from "./IconButton";

type YieldingButtonProps = ComponentProps<typeof Button> & {
  yieldsTo: IconName;
};

/** In large text it is only an icon, which leaves its row's width to the rest. */
export function YieldingButton({
  yieldsTo,
  ...props
}: YieldingButtonProps): ReactNode {
  const { isCramped } = useTextSize();
  if (isCramped) return <IconButton raised {...props} icon={yieldsTo} />;
  return <Button {...props} />;
}
