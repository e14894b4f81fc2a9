import { Component, type PropsWithChildren } from 'react';

import { RenderErrorScreen } from './RenderErrorScreen';

/** Replaces the navigator after a render error. The store is above it and keeps the document. */
export class AppErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
