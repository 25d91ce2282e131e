import { Component, type ReactNode } from 'react';
import { CrashNotice } from './CrashNotice';

interface CrashBoundaryProps {
  onBack?(): void;
  children: ReactNode;
}

interface CrashState {
  crashed: boolean;
}

/** A recording and the write queue live outside React, so a crash in here stops neither. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashState> {
  state = { crashed: false };

  static getDerivedStateFromError(): CrashState {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashNotice onBack={this.props.onBack} onRetry={() => this.setState({ crashed: false })} />;
  }
}
