import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Logger } from '../../services/Logger';
import { ErrorState } from './ErrorState';
import { StartupPage } from './StartupPage';

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

function UnexpectedErrorPage({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <StartupPage>
      <ErrorState
        title={t('startup.unexpectedError.title')}
        message={t('startup.unexpectedError.message')}
        onRetry={onRetry}
      />
    </StartupPage>
  );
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
