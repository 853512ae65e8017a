import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps {
  onBack?: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Contains a render error to one screen. React itself logs the error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="This screen couldn't be shown"
        message="Your work is saved. Try again, or restart Chalkbid."
        onRetry={() => this.setState({ hasError: false })}
        onBack={this.props.onBack}
      />
    );
  }
}
