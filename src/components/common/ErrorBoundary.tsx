import { Component, type ReactElement, type ReactNode } from 'react';
import { useReportError } from '../../hooks/diagnostics/useReportError';
import { CrashView } from '../diagnostics/CrashView';

interface BoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** React offers error boundaries as classes only. */
class Boundary extends Component<BoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashView onRestart={() => this.setState({ hasError: false })} />;
  }
}

/** Reports a render error and offers to mount `children` again. */
export function ErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <Boundary onError={useReportError()}>{children}</Boundary>;
}
