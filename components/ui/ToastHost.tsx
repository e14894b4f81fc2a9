import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { type ToastRequest, useOverlayStore } from '@/context/OverlayProvider';

import { mergeClasses } from './class-names';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_TIMEOUT_MS = 2_500;
const LONG_TIMEOUT_MS = 7_000;
/** Clears the tab bar. */
const MIN_FOOTER_HEIGHT = 76;
const FOOTER_GAP = 12;

function Toast({ toast, onHide }: { toast: ToastRequest; onHide: () => void }) {
  const { message, tone, action } = toast;
  const timeoutMs = action || tone === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onHide, timeoutMs);
    return () => clearTimeout(timer);
  }, [message, timeoutMs, onHide]);

  function runToastAction() {
    onHide();
    action?.onPress();
  }

  return (
    <View
      role="alert"
      className={mergeClasses(
        'flex-row items-center gap-2.5 rounded-2xl px-4 py-3',
        tone === 'error' ? 'bg-danger' : 'bg-foreground',
      )}
    >
      <Icon
        name={tone === 'error' ? 'alert-circle' : 'check-circle'}
        color="background"
        size={18}
      />
      <Text variant="control" color="background" className="shrink">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={runToastAction}
          className="-my-3 min-h-11 min-w-11 justify-center pl-2 active:opacity-60"
        >
          <Text variant="control" color="background" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Renders the toast that useFeedback requested, above the navigator and the keyboard. */
export function ToastHost() {
  const toast = useStore(useOverlayStore(), (state) => state.toast);
  const hideToast = useStore(useOverlayStore(), (state) => state.hideToast);
  const footerHeight = useStore(useOverlayStore(), (state) => state.footerHeight);
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents={toast.action ? 'box-none' : 'none'}
      style={{
        position: 'absolute',
        left: 20,
        right: 20,
        bottom: insets.bottom + Math.max(footerHeight, MIN_FOOTER_HEIGHT) + FOOTER_GAP,
        alignItems: 'center',
      }}
    >
      <Animated.View
        key={toast.key}
        entering={FadeInDown.duration(180)}
        style={{ maxWidth: '100%' }}
      >
        <Toast toast={toast} onHide={hideToast} />
      </Animated.View>
    </KeyboardStickyView>
  );
}
