import { createContext, use, useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

interface Overlay {
  key: number;
  content: ReactNode;
  close: () => void;
}

/** Shows `content` above the whole app, and returns the function that closes it. */
type ShowOverlay = (content: ReactNode) => () => void;

/** Hides the open overlays and keeps their state. Returns the function that shows them again. */
type SuspendOverlays = () => () => void;

const ShowOverlayContext = createContext<ShowOverlay | undefined>(undefined);
const SuspendOverlaysContext = createContext<SuspendOverlays | undefined>(undefined);
const CloseOverlayContext = createContext<(() => void) | undefined>(undefined);
const IsCoveredContext = createContext(false);

/**
 * Overlays are ordinary views, not native modals: iOS refuses to present the camera or the share
 * sheet while a native modal is still closing. They sit outside the navigator, so pass callbacks in.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<readonly Overlay[]>([]);
  const [lastSuspendedKey, setLastSuspendedKey] = useState(0);
  const lastKey = useRef(0);

  const showOverlay = useCallback<ShowOverlay>((content) => {
    lastKey.current += 1;
    const key = lastKey.current;
    const close = (): void => setOverlays((current) => current.filter((overlay) => overlay.key !== key));
    Keyboard.dismiss();
    setOverlays((current) => [...current, { key, content, close }]);
    return close;
  }, []);

  const suspendOverlays = useCallback<SuspendOverlays>(() => {
    Keyboard.dismiss();
    setLastSuspendedKey(lastKey.current);
    return () => setLastSuspendedKey((current) => Math.min(current, lastSuspendedKey));
  }, [lastSuspendedKey]);

  const topOverlay = overlays.filter(({ key }) => key > lastSuspendedKey).at(-1);
  return (
    <ShowOverlayContext value={showOverlay}>
      <SuspendOverlaysContext value={suspendOverlays}>
        <Layer isCovered={topOverlay !== undefined}>{children}</Layer>
      </SuspendOverlaysContext>
      {overlays.map((overlay) => (
        <Layer
          key={overlay.key}
          isCovered={overlay !== topOverlay}
          isHidden={overlay.key <= lastSuspendedKey}
        >
          <CloseOverlayContext value={overlay.close}>{overlay.content}</CloseOverlayContext>
        </Layer>
      ))}
    </ShowOverlayContext>
  );
}

interface LayerProps {
  isCovered: boolean;
  isHidden?: boolean;
  children: ReactNode;
}

function Layer({ isCovered, isHidden = false, children }: LayerProps): ReactNode {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
    >
      <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
    </View>
  );
}

/** The calling component has one overlay at a time: it closes when the next one opens, and on unmount. */
export function useOverlay(): ShowOverlay {
  const showOverlay = use(ShowOverlayContext);
  const closeCurrent = useRef<() => void>(undefined);
  useEffect(() => () => closeCurrent.current?.(), []);
  return useCallback(
    (content) => {
      if (!showOverlay) {
        throw new Error("useOverlay was called outside an OverlayHost");
      }
      closeCurrent.current?.();
      closeCurrent.current = showOverlay(content);
      return closeCurrent.current;
    },
    [showOverlay],
  );
}

/** Returns whether an overlay lies above the calling component. */
export function useIsCovered(): boolean {
  return use(IsCoveredContext);
}

export function useCloseOverlay(): () => void {
  const close = use(CloseOverlayContext);
  if (!close) {
    throw new Error("useCloseOverlay was called outside the content of an overlay");
  }
  return close;
}

export function useSuspendOverlays(): SuspendOverlays {
  const suspendOverlays = use(SuspendOverlaysContext);
  if (!suspendOverlays) {
    throw new Error("useSuspendOverlays was called outside the screens of an OverlayHost");
  }
  return suspendOverlays;
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
});
