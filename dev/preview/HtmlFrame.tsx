import { useState } from 'react';
import { View } from 'react-native';

import type { HtmlPreviewProps } from '@/services/device-views';

/** A WebView scales a page with a fixed viewport width to fit. An iframe ignores that width. */
export function HtmlFrame({ html, accessibilityLabel }: HtmlPreviewProps) {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const pageWidth = Number(/name="viewport" content="width=(\d+)/.exec(html)?.[1] ?? size.width);
  const scale = size.width / pageWidth;

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <iframe
        title={accessibilityLabel}
        sandbox="allow-same-origin"
        srcDoc={html}
        className="absolute max-w-none origin-top-left bg-white"
        style={{ width: pageWidth, height: size.height / scale, transform: `scale(${scale})` }}
      />
    </View>
  );
}
