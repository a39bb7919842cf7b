import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { observable, reaction, runInAction } from 'mobx';
import type { Connection, Signal } from '../core/ports/Signals';
import { presence } from './presence';

/** Not `isInternetReachable`, which on Android is false where only a server at home is in reach. */
function connectionOf({ isConnected, type }: NetworkState): Connection {
  if (!isConnected) return 'none';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'mobile';
}

export function watchNetwork(): Signal<Connection> {
  const connection = observable.box<Connection>('none');
  let reports = 0;

  function report(state: NetworkState) {
    reports++;
    runInAction(() => connection.set(connectionOf(state)));
  }

  async function ask() {
    const before = reports;
    const state = await getNetworkStateAsync();
    if (reports === before) report(state);
  }

  addNetworkStateListener(report);
  // Android cuts a sleeping app off, and does not announce it when the network is given back.
  presence.subscribe((now) => now === 'active' && void ask());
  void ask();

  return {
    current: () => connection.get(),
    subscribe: (listener) => reaction(() => connection.get(), listener),
  };
}
