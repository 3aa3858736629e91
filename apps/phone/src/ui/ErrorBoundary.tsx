import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { FailedState } from './states.tsx';
import { useColors } from './theme.ts';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Called before the children are drawn afresh. */
  onRetry?(): void;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

function FailedPage({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: useColors().canvas }}>
      <FailedState error={undefined} onRetry={onRetry} />
    </View>
  );
}

/** Without one, an error thrown while drawing closes the app. React offers this only to a class. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  retry(): void {
    this.props.onRetry?.();
    this.setState({ hasFailed: false });
  }

  override render(): ReactNode {
    return this.state.hasFailed ? <FailedPage onRetry={() => this.retry()} /> : this.props.children;
  }
}
