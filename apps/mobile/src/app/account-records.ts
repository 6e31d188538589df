import type { BetfairLink } from '@greenbook/betfair';
import { type Journal, mergeJournals } from '@greenbook/engine';
import { accountId } from '../platform/ids.ts';
import type { Storage } from '../platform/storage.ts';

/** Then the id of a name that was typed at sign-in. The record holds the id of that account's username. */
const ALIAS = 'v1/alias/';

async function erase(journal: Journal, held: Map<string, string>): Promise<void> {
  await journal.write([...held.keys()].map((key) => [key, null]));
}

/**
 * An account's records go under the id of its username, whichever name it signs in with. Release 0.1.0 kept them under
 * the name that was typed, which could be an e-mail address.
 */
export class AccountRecords {
  private readonly storage: Storage;
  private readonly aliases: Journal;

  constructor(storage: Storage) {
    this.storage = storage;
    this.aliases = storage.store('accounts');
  }

  /** Gives the account's id. Rejects with an ExchangeError if the exchange cannot be reached. */
  async identify(link: BetfairLink, typedId: string): Promise<string> {
    const owner = await link.readOwner();
    if (owner === undefined) return (await this.aliases.load()).get(ALIAS + typedId) ?? typedId;
    const id = await accountId(link.parts.jurisdiction, owner);
    if (id !== typedId) await this.aliases.write([[ALIAS + typedId, id]]);
    return id;
  }

  /** Whether stops, rules or a limit of this account lie under another id. */
  async hasStrays(id: string): Promise<boolean> {
    const journals = (await this.aliasesOf(id)).map((alias) => this.storage.store(`journal:live:${alias}`).load());
    return (await Promise.all(journals)).some(({ size }) => size > 0);
  }

  /** Moves the account's records under its id. No desk may be open. Each step can be repeated after a kill. */
  async gather(id: string): Promise<void> {
    for (const alias of await this.aliasesOf(id)) {
      await this.move('journal:live', alias, id);
      // Two practice balances cannot be added up, so a second one stays where it is.
      if ((await this.storage.store(`paper:practiceOnExchange:${id}`).load()).size > 0) continue;
      await this.move('journal:practiceOnExchange', alias, id);
      await this.move('paper:practiceOnExchange', alias, id);
    }
  }

  private async aliasesOf(id: string): Promise<string[]> {
    return [...(await this.aliases.load())].filter(([, owner]) => owner === id).map(([key]) => key.slice(ALIAS.length));
  }

  private async move(name: string, fromId: string, toId: string): Promise<void> {
    const from = this.storage.store(`${name}:${fromId}`);
    const to = this.storage.store(`${name}:${toId}`);
    const held = await from.load();
    if (held.size === 0) return;
    await to.write(mergeJournals(await to.load(), held));
    await erase(from, held);
  }
}
