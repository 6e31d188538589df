import type { OpenSocket } from '@greenbook/betfair';
import { NativeModules, Platform } from 'react-native';
import { type TlsConnection, type TlsOptions, verifiedSocket } from './socket-tls.ts';

interface SocketLibrary {
  connectTLS(options: TlsOptions): TlsConnection;
}

/** Undefined in Expo Go, which lacks the native module: the client then polls. */
export function streamSocket(address: string): OpenSocket | undefined {
  if (NativeModules.TcpSockets == null) return undefined;
  // oxlint-disable-next-line typescript/no-require-imports -- loading it throws where the module is absent
  const { connectTLS } = require('react-native-tcp-socket') as SocketLibrary;
  // iOS checks the host name in the handshake, and then reveals no certificate. Android checks only the chain.
  return verifiedSocket(connectTLS, { host: address, port: 443, systemChecksHost: Platform.OS === 'ios' });
}
