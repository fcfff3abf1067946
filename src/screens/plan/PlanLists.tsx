import { useDeferredValue } from "react";
import { View } from "react-native";
import { outOfReach } from "../../components/access/outOfReach";
import { Layer } from "../../components/layout/Layer";
import { usePlan } from "../../provider/usePlan";
import { WhileInSight } from "../../provider/WhileInSight";
import { PlanList } from "./PlanList";

const UNSEEN = { opacity: 0, pointerEvents: "none" } as const;

/** The plan with its taken courses and without them. Both stay drawn, so the switch only swaps them. */
export function PlanLists() {
  const hideTaken = usePlan((state) => state.plan.preferences.hideTaken);
  const both = useDeferredValue(true, false);

  return (
    <View className="flex-1">
      {(both ? [false, true] : [hideTaken]).map((hides) => {
        const covered = hides !== hideTaken;
        return (
          <Layer
            key={String(hides)}
            covered={covered}
            style={covered && UNSEEN}
            {...outOfReach(covered)}
          >
            <WhileInSight inSight={!covered}>
              <PlanList hidesTaken={hides} />
            </WhileInSight>
          </Layer>
        );
      })}
    </View>
  );
}
