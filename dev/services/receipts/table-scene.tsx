import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

/** What the camera stand-ins see behind their subject. */
export function TableScene({
  isTorchOn,
  children,
}: {
  isTorchOn: boolean;
  children: ReactNode;
}): ReactNode {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="45%" r="75%">
            <Stop offset={0} stopColor={isTorchOn ? "#A98A66" : "#54432F"} />
            <Stop offset={1} stopColor="#17120D" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </View>
  );
}
