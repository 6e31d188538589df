// The native half of react-native-tcp-socket, over real TLS on loopback. It checks what each platform's source checks:
// iOS the chain and the host name, and then it reveals no certificate; Android the chain alone, and then it reveals
// the common name, if the key is RSA. With `ca`, iOS checks nothing.
const tls = require('node:tls');
const { DeviceEventEmitter, Platform } = require('react-native');

/** The phone's trusted authorities, and the loopback port that answers for every host. */
const network = { authorities: [], port: 0 };
/** The options of each native call that takes any. */
const optionsSeen = [];
const sockets = new Map();
const secured = new Set();
const ended = new Set();

function connect(id, host, _port, options) {
  if (!secured.has(id)) throw new Error('The socket was opened in the clear.');
  optionsSeen.push(options);
  const emit = (event, fields) => DeviceEventEmitter.emit(event, { id, ...fields });
  const socket = tls.connect({
    host: '127.0.0.1',
    port: network.port,
    ca: network.authorities,
    rejectUnauthorized: options.rejectUnauthorized !== false && !(Platform.OS === 'ios' && options.ca),
    checkServerIdentity: (_, certificate) =>
      Platform.OS === 'ios' ? tls.checkServerIdentity(host, certificate) : undefined,
  });
  sockets.set(id, socket);
  socket.on('secureConnect', () => emit('connect', { connection: {} }));
  socket.on('data', (bytes) => emit('data', { data: bytes.toString('base64') }));
  socket.on('error', (error) => emit('error', { error: error.message }));
  socket.on('end', () => emit('end'));
  socket.on('close', () => emit('close'));
}

const TcpSockets = {
  addListener() {},
  removeListeners() {},
  connect,
  startTLS(id, options) {
    optionsSeen.push(options);
    secured.add(id);
  },
  async getPeerCertificate(id) {
    if (Platform.OS === 'ios') return null;
    const { subject, modulus } = sockets.get(id).getPeerCertificate();
    if (!modulus) throw new Error('Error processing certificate');
    return { subject: { CN: subject.CN } };
  },
  write(id, base64) {
    if (ended.has(id)) throw new Error(`No socket with id ${id}`);
    sockets.get(id).write(Buffer.from(base64, 'base64'));
  },
  end(id) {
    sockets.get(id).end();
    if (Platform.OS === 'android') ended.add(id);
  },
  destroy: (id) => sockets.get(id).destroy(),
};

module.exports = { TcpSockets, network, optionsSeen };
