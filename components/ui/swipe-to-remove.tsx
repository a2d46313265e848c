import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { createStyleHook } from "@/libs/theme/theme";
import { SIZES } from "@/libs/theme/tokens";

import { Icon } from "./icon";

const ACTION_WIDTH = 2 * SIZES.touchTarget;

/** A shortcut only: the row must offer removal by a tap too, and `onRemove` an undo or a confirmation. */
export function SwipeToRemove({
  onRemove,
  children,
}: {
  onRemove: () => void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      // A drag to the right belongs to the system's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      rightThreshold={ACTION_WIDTH}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-can-outline" color="error" />
        </View>
      )}
      onSwipeableOpen={() => {
        // The list recycles this cell, and a confirmation can be declined.
        swipeable.current?.close();
        onRemove();
      }}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { backgroundColor: colors.surface },
  action: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.errorContainer,
  },
}));
