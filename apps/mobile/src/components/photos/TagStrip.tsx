import { photoTagSchema } from "@hailstep/domain";
import type { PhotoTag } from "@hailstep/domain";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Space } from "../../constants";
import { t } from "../../i18n";
import { Chip } from "../forms";

type TagStripProps = {
  /** Null is all of them. */
  value: PhotoTag | null;
  onChange(tag: PhotoTag | null): void;
};

export function TagStrip({ value, onChange }: TagStripProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("photos.label.tag")}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -Space.l }}
      contentContainerStyle={{ gap: Space.s, paddingHorizontal: Space.l }}
    >
      {[null, ...photoTagSchema.options].map((tag) => (
        <Chip
          key={String(tag)}
          label={t(tag ? `photos.tag_${tag}` : "photos.all")}
          selected={tag === value}
          onPress={() => onChange(tag)}
        />
      ))}
    </ScrollView>
  );
}
