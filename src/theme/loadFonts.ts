import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold";
import Ionicons from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";
import { loadAsync } from "expo-font";

import { FONTS } from "./tokens";

const FONT_ASSETS = {
  [FONTS.regular]: Figtree_400Regular,
  [FONTS.semiBold]: Figtree_600SemiBold,
  [FONTS.serif]: SourceSerif4_600SemiBold,
  Ionicons,
};

/** Never rejects: a font that fails to load must not keep people from their reminders, so the system's replaces it. */
export async function loadFonts(): Promise<void> {
  await loadAsync(FONT_ASSETS).catch(() => undefined);
}
