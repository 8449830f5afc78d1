import { useLingui } from '@lingui/react/macro';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScreenFrame } from '../../ui/screen-frame';

export function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <ScreenFrame footer={<Button label={t`Reopen the app`} icon="refresh" onPress={onRetry} />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="problem"
        title={t`The app ran into a problem`}
        message={t`Everything you saved is still on this phone. If it happens again, check that the phone has free storage and tell your supervisor.`}
      />
    </ScreenFrame>
  );
}

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Retrying mounts the navigator anew, so the app reopens on Today and not on the failed screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
