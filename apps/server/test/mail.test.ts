import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setDefaultCACertificates } from 'node:tls';
import { configuredMail, printMail } from '../src/account/mailer.ts';
import { readConfig } from '../src/config.ts';
import { startMailServer } from './mail-server.ts';

const MAIL = { to: 'ann@example.com', subject: 'Reset', text: 'A link' };

for (const secure of [true, false]) {
  test(`mail goes over ${secure ? 'TLS' : 'STARTTLS'}, and only to a server whose certificate is trusted`, async (t) => {
    const smtp = await startMailServer(t, { secure });
    const send = configuredMail(readConfig({ SMTP_URL: smtp.url }), '0.0.0.0');
    await assert.rejects(send(MAIL), /self-signed certificate/);
    setDefaultCACertificates([smtp.cert]);
    await send(MAIL);
    assert.deepEqual(
      smtp.mails.map(({ secure, body }) => [secure, body.includes('A link')]),
      [[true, true]],
    );
  });
}

test('with no mail server, links are printed only on loopback', () => {
  const mailer = (host, env = {}) => configuredMail(readConfig(env), host);
  for (const host of ['127.0.0.1', 'localhost', '::1']) assert.equal(mailer(host), printMail);
  for (const host of ['0.0.0.0', '::', '192.168.1.5', '127.0.0.1.example.com']) assert.equal(mailer(host), undefined);
  assert.equal(mailer('127.0.0.1', { PUBLIC_URL: 'https://api.example.com' }), undefined);
  assert.equal(mailer('127.0.0.1', { TRUSTED_PROXIES: '127.0.0.1' }), undefined);
});
