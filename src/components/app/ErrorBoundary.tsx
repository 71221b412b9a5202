import { Component, type ReactNode } from 'react';
import type { Logger } from '../../services/Logger';
import { UnexpectedErrorPage } from './UnexpectedErrorPage';

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.logger.logError('Rendering failed', error);
  }

  render() {
    return this.state.hasError ? (
      <UnexpectedErrorPage onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
