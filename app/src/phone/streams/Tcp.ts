/** What react-native-tcp-socket shares with Node's `net`, so that tests run the same listener. */
export interface Tcp {
  createServer(onConnection: (socket: TcpSocket) => void): TcpServer;
  /** The phone's sockets take base64, which is too slow to make in JavaScript. */
  encodeBase64(bytes: Uint8Array): string;
}

interface TcpServer {
  readonly listening: boolean;
  listen(options: { host: string; port: number }, onListening: () => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  address(): unknown;
  close(): unknown;
}

export interface TcpSocket {
  readonly destroyed: boolean;
  on(event: 'data', listener: (data: { toString(): string }) => void): unknown;
  on(event: 'end' | 'error' | 'close', listener: () => void): unknown;
  write(text: string, encoding: 'ascii' | 'base64', onSent: () => void): unknown;
  end(): unknown;
  destroy(): unknown;
}
