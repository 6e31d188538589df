import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Driver } from '../driver.ts';
import type { Scenario } from '../scenario.ts';
import { eventually, openSettings, signIn, startPracticeOnly } from '../steps.ts';

const PASSWORD = 'a long enough password';

const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;

async function openAccount(app: Driver): Promise<void> {
  await openSettings(app);
  await app.tap('open-account');
}

async function leaveAccount(app: Driver): Promise<void> {
  await app.back();
  await app.expectVisible('open-account');
  await app.back();
}

async function submit(app: Driver, way: 'sign-in' | 'sign-up', email: string, password = PASSWORD): Promise<void> {
  await app.tap(`account-way-${way}`);
  await app.type('account-email', email);
  await app.type('account-password', password);
  await app.tap('account-submit');
}

async function enter(app: Driver, way: 'sign-in' | 'sign-up', email: string, password?: string): Promise<void> {
  await submit(app, way, email, password);
  await app.expectText('sync-status', 'Synced');
}

async function saveFilter(app: Driver, name: string): Promise<void> {
  await app.type('filter-name', name);
  await app.tap('filter-save');
}

async function addFilter(app: Driver, name: string): Promise<void> {
  await app.tap('new-filter');
  await saveFilter(app, name);
}

async function editFirstFilter(app: Driver): Promise<void> {
  await app.tap('arrange-filters');
  await app.tap('filter-edit-0');
}

function expectFilters(app: Driver, names: string[]): Promise<void> {
  return eventually(async () => assert.deepEqual((await app.readTexts('filter-chip')).sort(), names));
}

export const scenarios: Scenario[] = [
  {
    name: 'two devices edit offline and then sync: both edits survive, a deleted filter stays deleted, one-click stays put',
    async run({ app: phone, newDevice, backend, exchange }) {
      const email = newAddress();
      const tablet = await newDevice();
      await Promise.all([signIn(phone), startPracticeOnly(tablet)]);
      await addFilter(phone, 'Doomed');
      await openAccount(phone);
      await enter(phone, 'sign-up', email);
      await openAccount(tablet);
      await enter(tablet, 'sign-in', email);
      await Promise.all([phone, tablet].map(leaveAccount));
      await expectFilters(tablet, ['Doomed']);

      await Promise.all([phone.setOffline(true), tablet.setOffline(true)]);
      await editFirstFilter(phone);
      await phone.tap('filter-delete');
      await addFilter(phone, 'Phone');
      await openSettings(phone);
      await phone.tap('one-click');
      await phone.tap('offset-direction-higherLay');
      await phone.expectText('open-account', 'Offline');
      await editFirstFilter(tablet);
      await saveFilter(tablet, 'Renamed later');
      await addFilter(tablet, 'Tablet');

      await phone.setOffline(false);
      await phone.expectText('open-account', 'Synced');
      await phone.back();
      await tablet.setOffline(false);
      await expectFilters(tablet, ['Phone', 'Tablet']);
      await phone.background();
      await phone.foreground();
      await expectFilters(phone, ['Phone', 'Tablet']);

      await openSettings(tablet);
      await tablet.expectChosen('offset-direction-higherLay', true);
      await tablet.expectChosen('one-click', false);
      await tablet.expectVisible('practice-banner');
      const sent = backend.requests.join('\n');
      assert.match(sent, /higherLay/);
      for (const secret of [...exchange.tokens(), 'acceptance-key-1', '"oneClick"'])
        assert.ok(!sent.includes(secret), secret);
    },
  },
  {
    name: "an account can be made, reset by mail and deleted, and the next user on the device gets nothing of the last one's",
    async run({ app, newDevice, backend }) {
      const [ann, bob] = [newAddress(), newAddress()];
      await startPracticeOnly(app);
      await addFilter(app, 'Of Ann');
      await openAccount(app);
      await submit(app, 'sign-up', 'ann@', 'short');
      await app.expectText('account-email-error', 'Enter an e-mail address');
      await app.expectText('account-password-error', 'at least 8');
      await app.expectAccessible();
      backend.setReachable(false);
      await submit(app, 'sign-up', ann);
      await app.expectText('account-error', 'cannot be reached');
      backend.setReachable(true);
      await enter(app, 'sign-up', ` ${ann.toUpperCase()} `);
      await app.tap('account-sign-out');

      await submit(app, 'sign-in', ann, 'a wrong password');
      await app.expectText('account-password-error', 'wrong');
      await app.tap('account-forgot');
      await app.tap('reset-submit');
      await app.tap('reset-done');
      const link = await eventually(
        () => /http\S+/.exec(backend.mailsTo(ann)[0]?.text ?? '')?.[0] ?? assert.fail('No mail'),
      );
      const browser = await newDevice();
      await browser.openUrl(link);
      await browser.type('new-password', 'a brand new password');
      await browser.tap({ text: 'Save password' });
      await browser.expectVisible({ text: /Your password is changed/ });

      const before = backend.requests.length;
      await submit(app, 'sign-up', bob);
      await app.expectText('whose-settings', ann);
      await app.tap('settings-set-aside');
      await app.expectText('sync-status', 'Synced');
      assert.doesNotMatch(backend.requests.slice(before).join('\n'), /Of Ann/);
      await leaveAccount(app);
      await app.expectVisible({ text: 'Create a filter' });
      await addFilter(app, 'Of Bob');
      await openAccount(app);
      await app.tap('account-delete');
      await app.tap('delete-cancel');
      await app.tap('account-delete');
      await app.type('delete-password', 'a wrong password');
      await app.tap('delete-submit');
      await app.expectText('delete-password-error', 'not your password');
      await app.type('delete-password', PASSWORD);
      await app.tap('delete-submit');
      await submit(app, 'sign-in', bob);
      await app.expectText('account-password-error', 'wrong');

      await submit(app, 'sign-in', ann, 'a brand new password');
      await app.tap('settings-keep');
      await app.expectText('sync-status', 'Synced');
      await leaveAccount(app);
      await expectFilters(app, ['Of Ann', 'Of Bob']);
    },
  },
];
