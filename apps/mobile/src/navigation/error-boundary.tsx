import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../components';

type Props = { onError: (error: unknown) => void; children: ReactNode };

/** Replaces a crashed tree with a screen whose button mounts the tree again. */
export class ErrorBoundary extends Component<Props> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        action={{ label: t('errors.crash.action'), onPress: onRestart }}
      />
    </Screen>
  );
}
