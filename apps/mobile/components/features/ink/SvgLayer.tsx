import type { Size } from "@ductus/stroke-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

interface SvgLayerProps {
  size: Size;
  testID?: string;
  children: ReactNode;
}

/** One layer of a sheet. A change repaints a whole `Svg` root, so each layer has its own. */
export function SvgLayer({ size, testID, children }: SvgLayerProps): ReactNode {
  return (
    <View testID={testID} style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width={size.width} height={size.height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: "none" } });
