import { hazardSchema } from "@hailstep/storms";
import type { ReactNode } from "react";
import { Row, Stack, Text } from "..";
import { t } from "../../i18n";
import { SCALES } from "../../lib/weather";
import { SizeMark } from "./SizeMark";

export function WeatherLegend(): ReactNode {
  return (
    <Stack gap="m">
      {hazardSchema.options.map((hazard) => (
        <Stack key={hazard} gap="xs">
          <Text variant="label">{t(`weather.legend.${hazard}`)}</Text>
          <Row wrap gap="xs">
            {SCALES[hazard].map(({ from }) => (
              <SizeMark key={from} strength={{ hazard, magnitude: from }} />
            ))}
          </Row>
        </Stack>
      ))}
      <Text variant="caption" colour="muted">
        {t("weather.legend.shapes")}
      </Text>
    </Stack>
  );
}
