import type { ReactNode } from "react";
import { EmptyState } from "../../components/cards/EmptyState";
import { Overlays } from "../../components/layout/Overlays";
import { Screen } from "../../components/layout/Screen";
import { ScrollingColumn } from "../../components/layout/ScrollingColumn";
import { t } from "../../translations";

export function TroubleScreen(trouble: { title: string; body: string; children: ReactNode }) {
  return (
    <Overlays>
      <Screen marked title={t("appName")}>
        <ScrollingColumn>
          <EmptyState scene="trouble" {...trouble} />
        </ScrollingColumn>
      </Screen>
    </Overlays>
  );
}
