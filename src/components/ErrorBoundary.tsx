import { Component, type ReactNode } from 'react';
import { ThemeProvider } from '../theme/ThemeProvider';
import { ErrorState } from './ui/ErrorState';
import { ScrollPage } from './ui/ScrollPage';

interface Props {
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering. It sits below the runtime, so syncing continues. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ThemeProvider preference="system">
        <ScrollPage>
          <ErrorState
            title="Something went wrong"
            message="Your saved work is safe on this phone."
            onRetry={() => this.setState({ hasError: false })}
          />
        </ScrollPage>
      </ThemeProvider>
    );
  }
}
