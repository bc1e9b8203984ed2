import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Logger } from '../../storage/types';
import { FailurePage } from './FailurePage';

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

/** Recovers by mounting its children again, which returns the navigator to its first screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.logger.logError('A screen failed to render', error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderFailureScreen onRecover={() => this.setState({ hasError: false })} />;
  }
}

function RenderFailureScreen({ onRecover }: { onRecover: () => void }) {
  const { t } = useTranslation();

  return (
    <FailurePage
      illustration="cones"
      title={t('launch.crashTitle')}
      message={t('launch.crashMessage')}
      action={{ label: t('launch.backToStart'), onPress: onRecover }}
    />
  );
}
