import { Component, type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';

import { THEME_COLORS } from '@Constants/Theme';
import { useServices } from '@Contexts/ServicesContext';
import { ThemeContext, useSystemThemeName } from '@Contexts/ThemeProvider';
import { NewerFormatError } from '@Services/Storage/RecordStorage';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  error: Error | null;
}

function ErrorScreen({ error, onRetry }: { error: Error; onRetry(): void }): React.ReactNode {
  const { systemUi } = useServices();
  // The stored theme is unavailable if storage is what failed.
  const themeName = useSystemThemeName();

  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <ThemeContext value={themeName}>
      <View style={{ flex: 1, backgroundColor: THEME_COLORS[themeName].background }}>
        {error instanceof NewerFormatError ? (
          <EmptyState
            icon="cloud-download-outline"
            title="Update Rotalift"
            message="Your data was saved by a newer version. It's untouched, and opens once you update."
          />
        ) : (
          <EmptyState
            icon="construct-outline"
            title="Something went wrong"
            message="Everything you saved is still on this phone."
          >
            <Button label="Back to the calendar" onPress={onRetry} />
          </EmptyState>
        )}
      </View>
    </ThemeContext>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  render(): React.ReactNode {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return <ErrorScreen error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
