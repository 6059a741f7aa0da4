import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ConfirmHost } from "#components/ui/ConfirmHost";
import { Overlay } from "#components/ui/Overlay";
import { OverlayHeader } from "#components/ui/OverlayHeader";
import { Scrim } from "#components/ui/Scrim";
import { useTw } from "#hooks/useTw";
import { resolveConfirmation, useConfirmStore } from "#utils/confirm";

// Keeps toasts visible above a full-height sheet.
const TOP_MARGIN = 64;
const BOTTOM_PADDING = 16;

function SheetBackground({ style }) {
  const tw = useTw();
  return <View style={[style, tw("rounded-t-[28px] bg-surface")]} />;
}

function SheetHandle() {
  const tw = useTw();
  return (
    <View style={tw("items-center pb-1 pt-2.5")}>
      <View style={tw("h-1 w-10 rounded-full bg-outline/60")} />
    </View>
  );
}

// A nested Modal would unmount together with the sheet's, and iOS would dismiss only one of them.
function ConfirmLayer({ label, ...props }) {
  return <Scrim role="dialog" aria-modal aria-label={label} {...props} />;
}

function OpenSheet({ onOpen, onClose, title, footer, children }) {
  const tw = useTw();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  const isConfirming = useConfirmStore((state) => state.request !== null);

  // `onClose` may decline, for example to keep unsaved text; the sheet then returns.
  async function handleSwipeClose() {
    await onClose();
    sheet.current?.expand();
  }

  function handleDismiss() {
    if (isConfirming) resolveConfirmation(false);
    else onClose();
  }

  return (
    <Overlay label={title} onClose={handleDismiss}>
      <BottomSheet
        ref={sheet}
        enablePanDownToClose
        onChange={(index) => index === 0 && onOpen?.()}
        onClose={handleSwipeClose}
        topInset={insets.top + TOP_MARGIN}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            aria-hidden={isConfirming}
            style={[
              tw("gap-3 px-4"),
              { paddingBottom: insets.bottom + BOTTOM_PADDING },
            ]}
          >
            <OverlayHeader title={title} onClose={onClose} />
            {children}
            {footer}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      <ConfirmHost layer={ConfirmLayer} />
    </Overlay>
  );
}

/** Focus a field from `onOpen`: `autoFocus` fires while the sheet is still off screen. */
export function Sheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}
