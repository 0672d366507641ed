import type { ReactNode } from "react";
import { ListGroup, ListRow, Section, Text } from "..";
import { t } from "../../i18n";
import { openPage } from "../../lib/Links";

const PUBLISHERS = [
  ["openAddresses", "OpenAddresses", "https://openaddresses.io/"],
  [
    "national",
    "National Address Database",
    "https://www.transportation.gov/gis/national-address-database",
  ],
] as const;

export function FileSources(): ReactNode {
  return (
    <Section title={t("addresses.sources.title")}>
      <ListGroup>
        <ListRow
          icon="bank-outline"
          title={t("addresses.sources.county")}
          detail={t("addresses.sources.countyHint")}
        />
        {PUBLISHERS.map(([key, title, url]) => (
          <ListRow
            key={key}
            icon="open-in-new"
            title={title}
            detail={t(`addresses.sources.${key}`)}
            onPress={() => openPage(url)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" colour="muted">
        {t("addresses.sources.formats")}
      </Text>
    </Section>
  );
}
