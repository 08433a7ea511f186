import { createStore } from 'zustand/vanilla';
import type { OpenVault } from './open-vault';

export interface PinRequest {
  summary: string;
  approve(open: OpenVault): Promise<void>;
  dismiss(): void;
}

interface PromptState {
  request?: PinRequest;
  /** The PIN was right and the action is under way. */
  acting?: boolean;
  hidden?: boolean;
}

export function createPinRequests() {
  const state = createStore<PromptState>(() => ({}));

  /**
   * Runs `action` once the user has given the PIN. Undefined means that it never ran: an action
   * that has started is awaited even if the sheet is dismissed, because money may have moved.
   */
  function confirm<Result>(summary: string, action: (keys: OpenVault) => Promise<Result>) {
    return new Promise<Result | undefined>((resolve, reject) => {
      if (state.getState().request) {
        state.setState({ hidden: false });
        return resolve(undefined);
      }
      const isCurrent = () => state.getState().request === request;
      const end = () => state.setState({}, true);
      const request: PinRequest = {
        summary,
        async approve(open) {
          if (!isCurrent() || state.getState().acting) return;
          state.setState({ acting: true });
          await Promise.resolve(open).then(action).finally(end).then(resolve, reject);
        },
        dismiss() {
          if (!isCurrent()) return;
          if (state.getState().acting) return state.setState({ hidden: true });
          end();
          resolve(undefined);
        },
      };
      state.setState({ request });
    });
  }

  return { state, confirm };
}
