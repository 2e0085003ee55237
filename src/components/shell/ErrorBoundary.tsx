import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { MessageScreen } from './MessageScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Sits above the router, so it also catches errors in the providers that the routes need. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ onReset: () => void }>,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <MessageScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        actionLabel="Back to Tallytent"
        onAction={() => {
          this.props.onReset();
          this.setState({ hasError: false });
        }}
      />
    );
  }
}
