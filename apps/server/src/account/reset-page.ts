import { createHash } from 'node:crypto';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@greenbook/contract';
import type { FastifyInstance } from 'fastify';
import type { Mail } from './mailer.ts';

const STYLE = `
:root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
main { max-width: 22rem; margin: 12vh auto 0; padding: 0 1rem; }
h1 { font-size: 1.4rem; margin: 0 0 1.5rem; }
small { display: block; opacity: .75; }
input, button { box-sizing: border-box; width: 100%; min-height: 48px; margin: .25rem 0; padding: 0 .75rem; font: inherit; border-radius: 6px; }
input { border: 1px solid GrayText; }
button { margin-top: 1rem; border: 0; background: #0b6b45; color: #fff; font-weight: 600; }
button:active, button:disabled { opacity: .6; }`;

const SCRIPT = `
const form = document.querySelector('form');
const say = (text) => { document.querySelector('[role=status]').textContent = text; };
form.addEventListener('submit', async (event) => {
  event.preventDefault();
  form.save.disabled = true;
  try {
    const reply = await fetch('account/reset-password', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token: location.hash.slice(1), password: form.password.value }),
    });
    form.hidden = reply.ok;
    say(reply.ok ? 'Your password is changed. Sign in again in the app.' : (await reply.json()).message);
  } catch {
    say('The server cannot be reached. Check your connection and try again.');
  }
  form.save.disabled = false;
});`;

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Greenbook: choose a new password</title>
<style>${STYLE}</style>
<main>
  <small>Greenbook sync account</small>
  <h1>Choose a new password</h1>
  <form method="post">
    <label for="password">New password</label>
    <input id="password" type="password" autocomplete="new-password" aria-describedby="rule" required data-testid="new-password"
      minlength="${MIN_PASSWORD_LENGTH}" maxlength="${MAX_PASSWORD_LENGTH}">
    <small id="rule">At least ${MIN_PASSWORD_LENGTH} characters. Not your Betfair password.</small>
    <button name="save">Save password</button>
  </form>
  <p role="status"></p>
</main>
<script>${SCRIPT}</script>`;

const only = (source: string) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
const POLICY = `default-src 'none'; connect-src 'self'; form-action 'none'; frame-ancestors 'none'; style-src ${only(STYLE)}; script-src ${only(SCRIPT)}`;

/** The token follows the `#`, which a browser never sends, so no proxy's log holds it. */
export function resetMail(to: string, publicUrl: string, token: string): Mail {
  return {
    to,
    subject: 'Reset your Greenbook password',
    text: [
      'Open this link within an hour to choose a new password for your Greenbook sync account:',
      `${publicUrl}/reset-password#${token}`,
      'If you did not ask for it, ignore this message. Your password has not changed.',
    ].join('\n\n'),
  };
}

export function resetPageRoute(app: FastifyInstance): void {
  app.get('/reset-password', (_request, reply) =>
    reply.type('text/html; charset=utf-8').header('content-security-policy', POLICY).send(PAGE),
  );
}
