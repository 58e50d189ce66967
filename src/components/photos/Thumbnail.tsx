import { useState, type ReactNode } from "react";
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useServices } from "../../services/ServicesContext";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS } from "../../theme/tokens";
import { Icon } from "../Icon";

interface ThumbnailProps {
  path: string;
  /** Shown when the file is missing. The default is an icon. */
  placeholder?: ReactNode;
  /** The default size fits a list row. */
  style?: StyleProp<ViewStyle>;
}

/** A cropped photo. Decorative: the control around it carries the accessible name. */
export function Thumbnail({ path, placeholder, style }: ThumbnailProps): ReactNode {
  const { photoStorage } = useServices();
  const { colors, borderWidth } = useTheme();
  // A path, not a flag, because a list recycles this component for other photos.
  const [missingPath, setMissingPath] = useState<string>();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { borderWidth, borderColor: colors.divider, backgroundColor: colors.surfaceMuted },
        style,
      ]}
    >
      {missingPath === path ? (
        (placeholder ?? <Icon name="image-outline" size={20} color="textMuted" />)
      ) : (
        <Image
          source={{ uri: photoStorage.getUri(path) }}
          // Android otherwise decodes the whole photo. iOS always decodes at the size of the view.
          resizeMethod="resize"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onError={() => setMissingPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 44,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.small,
  },
});
