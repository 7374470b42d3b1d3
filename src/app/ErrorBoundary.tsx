import { Component, type ReactNode } from 'react';
import { i18n } from '@/shared/i18n';
import { EmptyState } from '@/shared/ui';

type ErrorBoundaryProps = { onError: (error: Error) => void; children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        illustration="interface-essential-alert-triangle-1"
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        action={{
          label: i18n.t('common.crash.restart'),
          icon: 'reload',
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
