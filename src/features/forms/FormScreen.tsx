import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { FormScroll } from "../../components/fields/FormScroll";
import { BottomBar } from "../../components/layout/BottomBar";
import { COLUMN } from "../../components/layout/column";
import { StackedScreen } from "../../components/layout/Screen";
import { useHasRoom } from "../../theme/useColumn";
import { t } from "../../translations";

interface Props {
  title: string;
  onSave: () => void;
  onSaveAndAdd?: () => void;
  onDelete?: () => void;
  /** What saving will do, shown above Save. */
  forecast?: ReactNode;
  children: ReactNode;
}

export function FormScreen({ title, onSave, onSaveAndAdd, onDelete, forecast, children }: Props) {
  const navigation = useNavigation();
  // With large text, a full bar would leave no room for the form. Then only Save stays in it.
  const roomy = useHasRoom(280);
  const second = onDelete ? (
    <Button label={t("common.delete")} look="danger" onPress={onDelete} className="grow" />
  ) : (
    onSaveAndAdd && (
      <Button
        label={t("course.saveAndAdd")}
        look="second"
        onPress={onSaveAndAdd}
        className="grow"
      />
    )
  );

  return (
    <StackedScreen title={title} onBack={navigation.goBack}>
      <FormScroll>
        {children}
        {!roomy && forecast}
        {!roomy && second}
      </FormScroll>
      <BottomBar>
        <View style={COLUMN} className="gap-2 pt-3">
          {roomy && forecast}
          <View className="flex-row gap-3">
            {roomy && second}
            <Button label={t("common.save")} onPress={onSave} className="grow-[4]" />
          </View>
        </View>
      </BottomBar>
    </StackedScreen>
  );
}
