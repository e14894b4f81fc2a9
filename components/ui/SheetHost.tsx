import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { BackHandler, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { type SheetRequest, useOverlayStore } from '@/context/OverlayProvider';
import { useTheme } from '@/context/ThemeProvider';
import { useSheet } from '@/hooks/useSheet';

import { IconButton } from './IconButton';
import { Text } from './Text';

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

// The library's own background and handle are announced as sliders, which they are not.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, { pointerEvents: 'none' }]} />;
}

function Handle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-9 rounded-full bg-border" />
    </View>
  );
}

interface SheetProps extends SheetRequest {
  isOpen: boolean;
  onClosed: () => void;
}

function Sheet({ title, content, isOpen, onClosed }: SheetProps) {
  const { colors } = useTheme();
  const { closeSheet } = useSheet();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) return sheetRef.current?.forceClose();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, closeSheet]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={closeSheet}
      collapsable={false}
      className="absolute inset-0"
      style={{ pointerEvents: isOpen ? 'auto' : 'none' }}
    >
      <BottomSheet
        ref={sheetRef}
        // An accessible container would hide the sheet's controls from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        // A drag on the content scrolls it, or turns a picker wheel.
        enableContentPanningGesture={false}
        maxDynamicContentSize={height * 0.85}
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: colors.background, borderRadius: 24 }}
        backgroundComponent={Background}
        handleComponent={Handle}
        // forceClose does nothing before the first layout, after which the sheet would still open.
        onChange={(index) => index === 0 && !isOpen && sheetRef.current?.forceClose()}
        onClose={onClosed}
      >
        <BottomSheetScrollView>
          <View className="gap-3 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
            <View className="flex-row items-center gap-3">
              <Text variant="header" role="heading" numberOfLines={2} className="flex-1">
                {title}
              </Text>
              <IconButton
                icon="x"
                color="muted"
                accessibilityLabel="Close"
                className="bg-track"
                onPress={closeSheet}
              />
            </View>
            {content}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

/** Renders the sheet that useSheet requested, above the navigator. */
export function SheetHost() {
  const sheet = useStore(useOverlayStore(), (state) => state.sheet);
  const removeSheet = useStore(useOverlayStore(), (state) => state.removeSheet);
  if (!sheet) return null;

  const { key, ...sheetProps } = sheet;
  return <Sheet key={key} {...sheetProps} onClosed={() => removeSheet(key)} />;
}
