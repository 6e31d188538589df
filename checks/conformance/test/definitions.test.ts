import assert from 'node:assert/strict';
import { mkdtempDisposableSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { Definitions } from '../wire/definitions.ts';

const INTERFACE = `<interface name="Shop">
  <operation name="buy"><parameters>
    <request><parameter name="items" type="list(Item)" mandatory="true"/></request>
    <simpleResponse type="bool"/>
  </parameters></operation>
  <dataType name="Item"><parameter name="count" type="Count"/><parameter name="colour" type="Colour"/></dataType>
  <simpleType name="Count" type="i32"/>
  <simpleType name="Colour" type="string"><validValues><value name="RED"/></validValues></simpleType>
</interface>`;

const STREAM = {
  definitions: {
    Message: { properties: { id: { type: 'integer' } } },
    Tick: { allOf: [{ $ref: '#/definitions/Message' }, { properties: { ct: { type: 'string', enum: ['A'] } } }] },
  },
};

test('an unknown name, a wrong type, an unlisted value and a missing field are each a fault', () => {
  const folder = mkdtempDisposableSync(join(tmpdir(), 'definitions-'));
  writeFileSync(join(folder.path, 'shop.xml'), INTERFACE);
  writeFileSync(join(folder.path, 'stream.json'), JSON.stringify(STREAM));
  const definitions = new Definitions(folder.path);
  folder.remove();
  const faults = (params) => definitions.faults('buy request', params, true, 'buy');

  assert.deepEqual(faults({ items: [{ count: 2, colour: 'RED' }] }), []);
  assert.deepEqual(faults({}), ['buy.items is missing']);
  assert.deepEqual(faults({ items: [{ count: '2', colour: 'BLUE', size: 1 }] }), [
    'buy.items.0.count is "2", not i32',
    'buy.items.0.colour is "BLUE", not Colour',
    'buy.items.0.size is not in Item',
  ]);
  assert.deepEqual(definitions.faults('stream Tick', { id: 1, ct: 'A' }), []);
  assert.equal(definitions.faults('stream Tick', { id: 1.5, ct: 'B', extra: 1 }).length, 3);
});
