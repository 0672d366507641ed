import type { ReactNode } from "react";
import { useTextSize } from "../../hooks/useTextSize";
import { t } from "../../i18n";
import { Row } from "../layout/Stack";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

type SearchBoxProps = {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
};

export function SearchBox(props: SearchBoxProps): ReactNode {
  const { label, value, autoFocus, onChange } = props;
  const { isCramped } = useTextSize();
  return (
    <Row gap="xs">
      <Input
        aria-label={label}
        placeholder={isCramped ? t("common.search") : label}
        inputMode="search"
        autoCorrect={false}
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChange}
        style={{ flex: 1, minWidth: 0 }}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          label={t("common.clear")}
          onPress={() => onChange("")}
        />
      )}
    </Row>
  );
}
