import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { reportError } from '@/services/crashReporting';

import { BlockButton } from './BlockButton';
import { Screen } from './Screen';
import { StateView } from './StateView';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    reportError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        icon="construct"
        tone="danger"
        title={t('errors.title')}
        message={t('errors.crash')}
      >
        <BlockButton label={t('errors.restart')} onPress={onRestart} />
      </StateView>
    </Screen>
  );
}
