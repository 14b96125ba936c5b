import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

/** Concentric circles around `children`. The view's size is the largest diameter. */
export function Rings({ radii, color, style, children }) {
  const center = Math.max(...radii);
  const size = center * 2;
  return (
    <View aria-hidden style={[styles.rings, { width: size, height: size }, style]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {radii.map((radius) => (
          <Circle key={radius} cx={center} cy={center} r={radius - 1} stroke={color} fill="none" />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rings: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
