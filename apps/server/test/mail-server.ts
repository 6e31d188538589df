import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';

const IP_ADDRESS = 7;

/** It takes mail only over TLS and from its one user. `secure` starts with TLS; otherwise it offers STARTTLS. */
export async function startMailServer(t, { secure }) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'mail' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS, ip: '127.0.0.1' }] }],
  });
  const mails = [];
  const server = new SMTPServer({
    secure,
    cert,
    key,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('No')),
    onData: (stream, session, done) =>
      text(stream).then((body) => done(void mails.push({ body, secure: session.secure }))),
  }).on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => server.close());
  return { mails, cert, url: `${secure ? 'smtps' : 'smtp'}://me:p%40ss@127.0.0.1:${listener.address().port}` };
}
