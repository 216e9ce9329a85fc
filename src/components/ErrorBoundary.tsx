import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { MessageState } from './MessageState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    // After an error at launch, the splash screen would cover the recovery screen.
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <MessageState
          title="Something slipped."
          message="Mossrose ran into a problem. Everything you saved is still on this phone."
          action={{ label: 'Open again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
