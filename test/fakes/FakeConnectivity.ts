import { createStore } from 'zustand';

import type { Connectivity } from '@/services/connectivity';

export class FakeConnectivity implements Connectivity {
  private readonly state = createStore(() => true);
  readonly isOnline = this.state.getState;
  readonly subscribe = this.state.subscribe;

  setOnline(isOnline: boolean) {
    this.state.setState(isOnline);
  }
}
