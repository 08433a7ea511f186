import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from './states';

/** One broken screen must not lock anyone out of their wallet. */
export class CrashGuard extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: undefined };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override render() {
    if (!this.state.error) return this.props.children;
    return (
      <View className="flex-1 justify-center">
        <ErrorState error={this.state.error} onRetry={() => this.setState({ error: undefined })} />
      </View>
    );
  }
}
