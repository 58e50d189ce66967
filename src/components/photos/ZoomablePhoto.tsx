import { useState, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { fitContainer, ResumableZoom, type Size } from "react-native-zoom-toolkit";

interface ZoomablePhotoProps {
  uri: string;
  resolution: Size<number>;
  accessibleName: string;
}

/** Fills the available space, and zooms with a pinch or a double tap. */
export function ZoomablePhoto({ uri, resolution, accessibleName }: ZoomablePhotoProps): ReactNode {
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  return (
    <View onLayout={(event) => setContainerSize(event.nativeEvent.layout)} style={styles.container}>
      <ResumableZoom extendGestures maxScale={5}>
        <Image
          accessible
          role="img"
          aria-label={accessibleName}
          source={{ uri }}
          // Android otherwise samples the photo down to the view's size, which blurs it when zoomed.
          resizeMethod="scale"
          accessibilityIgnoresInvertColors
          style={fitContainer(resolution.width / resolution.height, containerSize)}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
});
