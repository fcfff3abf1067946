import { useFocusEffect, useNavigation, useRoute } from "@react-navigation/native";
import type { NavigationProp, RouteProp } from "@react-navigation/native";
import { useCallback, type RefObject } from "react";
import type { CourseListHandle } from "./CourseList";

type Params = { List: { reveal?: string | null } | undefined };

/** Scrolls a tab's list, once, to the section that its route's `reveal` names. */
export function useReveal(list: RefObject<CourseListHandle | null>): void {
  const navigation = useNavigation<NavigationProp<Params>>();
  const sectionId = useRoute<RouteProp<Params>>().params?.reveal;
  useFocusEffect(
    useCallback(() => {
      if (sectionId === undefined) return;
      list.current?.reveal(sectionId);
      navigation.setParams({ reveal: undefined });
    }, [list, navigation, sectionId]),
  );
}
