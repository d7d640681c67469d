import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';

import { t } from '../i18n/index.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

/** Catches render errors. The store is outside the boundary, so its records survive a reset. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <Button
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
