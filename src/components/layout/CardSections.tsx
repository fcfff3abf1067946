import type { ReactElement } from "react";
import { SectionList, View } from "react-native";
import { CardSlice } from "../rows/CardSlice";
import { AppText } from "../text/AppText";
import { useScrollingColumn } from "./column";
import { SectionTitle } from "./SectionTitle";
import { SHORT_STEPS } from "./useWindowing";

interface Props<T> {
  top: ReactElement;
  sections: { title: string; note?: string; data: T[] }[];
  renderRow: (row: T) => ReactElement;
}

/** A page to read: a feature card, then titled cards of rows. */
export function CardSections<T extends { key: string }>({ top, sections, renderRow }: Props<T>) {
  return (
    <SectionList
      {...SHORT_STEPS}
      tabIndex={0}
      contentContainerStyle={useScrollingColumn()}
      stickySectionHeadersEnabled={false}
      sections={sections}
      ListHeaderComponent={top}
      renderSectionHeader={({ section }) => (
        <View className="pt-3">
          <SectionTitle title={section.title} />
          {section.note ? (
            <AppText variant="small" color="muted" className="mb-2">
              {section.note}
            </AppText>
          ) : null}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardSlice first={index === 0} last={index === section.data.length - 1}>
          {renderRow(item)}
        </CardSlice>
      )}
    />
  );
}
