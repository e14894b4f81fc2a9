import type { HtmlPreviewProps } from '@/services/device-views';

export function HtmlFrame({ html, accessibilityLabel }: HtmlPreviewProps) {
  return (
    <iframe
      title={accessibilityLabel}
      sandbox="allow-same-origin"
      srcDoc={html}
      className="w-full flex-1 bg-white"
    />
  );
}
