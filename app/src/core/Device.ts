import { action, makeObservable, observableRef } from 'mobx';
import type { Ports } from './ports/Ports';
import type { Connection, Presence } from './ports/Signals';

const WIFI_ONLY = 'wifiOnly';

/** The phone's changing conditions, as observables. */
export class Device {
  connection: Connection;
  presence: Presence;
  wifiOnly: boolean;

  constructor(private readonly ports: Pick<Ports, 'network' | 'presence' | 'stores'>) {
    this.connection = ports.network.current();
    this.presence = ports.presence.current();
    try {
      this.wifiOnly = ports.stores.plain.get(WIFI_ONLY) === 'true';
    } catch {
      // The app must start whatever has broken, and not spend mobile data against the user's wish.
      this.wifiOnly = true;
    }
    makeObservable(this, {
      connection: observableRef,
      presence: observableRef,
      wifiOnly: observableRef,
      setWifiOnly: action,
    });
    ports.network.subscribe(action((connection) => void (this.connection = connection)));
    ports.presence.subscribe(action((presence) => void (this.presence = presence)));
  }

  get online(): boolean {
    return this.connection !== 'none';
  }

  get mayUpload(): boolean {
    return this.wifiOnly ? this.connection === 'wifi' : this.online;
  }

  setWifiOnly(wifiOnly: boolean): void {
    this.ports.stores.plain.set(WIFI_ONLY, String(wifiOnly));
    this.wifiOnly = wifiOnly;
  }
}
