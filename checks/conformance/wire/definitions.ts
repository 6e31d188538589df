import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { isPlainObject } from 'remeda';
import { LATER_FIELDS, LATER_VALUES } from './later-names.ts';

interface XmlType {
  name: string;
  type: string;
  mandatory?: string;
  validValues?: { value: { name: string }[] };
  parameter?: XmlType[];
}

interface XmlInterface {
  name: string;
  operation: {
    name: string;
    parameters: {
      request?: { parameter?: XmlType[] };
      simpleResponse: { type: string };
    };
  }[];
  dataType?: XmlType[];
  simpleType?: XmlType[];
  exceptionType?: XmlType[];
}

interface SwaggerType {
  $ref?: string;
  type?: string;
  format?: string;
  enum?: string[];
  items?: SwaggerType;
  additionalProperties?: SwaggerType;
  properties?: Record<string, SwaggerType>;
  allOf?: SwaggerType[];
}

const LISTS = new Set(['operation', 'dataType', 'simpleType', 'exceptionType', 'parameter', 'value']);
const SWAGGER_SCALARS: Record<string, string> = { integer: 'i64', number: 'double', boolean: 'bool', string: 'string' };

const SCALARS: Record<string, (value: unknown) => boolean> = {
  string: (value) => typeof value === 'string',
  bool: (value) => typeof value === 'boolean',
  double: Number.isFinite,
  i32: (value) => Number.isInteger(value) && Math.abs(value as number) < 2 ** 31,
  i64: Number.isSafeInteger,
  dateTime: (value) => typeof value === 'string' && /^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(value),
};

/** Betfair's interface definitions, for JSON-RPC and for the stream, with the names that it has added since. */
export class Definitions {
  /** Each JSON-RPC method's result type. Its parameters are the type `<operation> request`. */
  readonly results = new Map<string, string>();
  private readonly fields = new Map<string, Map<string, string>>();
  private readonly mandatory = new Map<string, string[]>();
  private readonly values = new Map<string, string[]>();
  private readonly aliases = new Map<string, string>();

  constructor(folder: string) {
    const parser = new XMLParser({
      ignoreAttributes: false,
      attributeNamePrefix: '',
      isArray: (tag) => LISTS.has(tag),
    });
    for (const file of readdirSync(folder)) {
      const text = readFileSync(join(folder, file), 'utf8');
      if (file.endsWith('.xml')) this.addInterface((parser.parse(text) as { interface: XmlInterface }).interface);
      if (file.endsWith('.json')) this.addStream(JSON.parse(text) as { definitions: Record<string, SwaggerType> });
    }
    for (const [type, added] of Object.entries(LATER_FIELDS)) {
      this.fields.set(type, new Map([...(this.fields.get(type) ?? []), ...Object.entries(added)]));
    }
    for (const [type, added] of Object.entries(LATER_VALUES)) this.values.get(type)?.push(...added);
  }

  /** Each way in which a value departs from a type. Real replies omit mandatory fields, so only a `whole` needs them. */
  faults(type: string, value: unknown, whole = false, path = type): string[] {
    const wrong = [`${path} is ${JSON.stringify(value)?.slice(0, 60)}, not ${type}`];
    const [, container, inner] = /^(list|set|map)\((?:\w+, ?)?(.*)\)$/.exec(type) ?? [];
    if (inner !== undefined) {
      if (container === 'map' ? !isPlainObject(value) : !Array.isArray(value)) return wrong;
      return Object.entries(value as object).flatMap(([key, item]) =>
        this.faults(inner, item, whole, `${path}.${key}`),
      );
    }
    const fits = this.values.get(type)?.includes(value as string) ?? SCALARS[type]?.(value);
    if (fits !== undefined) return fits ? [] : wrong;
    const alias = this.aliases.get(type);
    if (alias !== undefined) return this.faults(alias, value, whole, path);
    const fields = this.fields.get(type);
    if (fields === undefined) return [`${type} is not defined`];
    if (!isPlainObject(value)) return wrong;
    const missing = whole ? (this.mandatory.get(type) ?? []).filter((name) => value[name] === undefined) : [];
    return [
      ...missing.map((name) => `${path}.${name} is missing`),
      ...Object.entries(value).flatMap(([name, item]) => {
        const field = fields.get(name);
        return field ? this.faults(field, item, whole, `${path}.${name}`) : `${path}.${name} is not in ${type}`;
      }),
    ];
  }

  private addInterface({
    name: api,
    operation,
    dataType = [],
    simpleType = [],
    exceptionType = [],
  }: XmlInterface): void {
    for (const { name, parameters } of operation) {
      this.results.set(`${api}/v1.0/${name}`, parameters.simpleResponse.type);
      this.addRecord(`${name} request`, parameters.request?.parameter);
    }
    for (const { name, parameter } of [...dataType, ...exceptionType]) this.addRecord(name, parameter);
    for (const simple of simpleType) this.addSimple(simple.name, simple);
  }

  /** Two interfaces can define one name. They then share its fields and values. */
  private addRecord(name: string, parameters: XmlType[] = []): void {
    const fields = this.fields.get(name) ?? new Map<string, string>();
    this.fields.set(name, fields);
    for (const each of parameters) {
      fields.set(each.name, each.validValues ? this.addSimple(`${name}.${each.name}`, each) : each.type);
    }
    this.mandatory.set(
      name,
      parameters.filter(({ mandatory }) => mandatory === 'true').map((each) => each.name),
    );
  }

  private addSimple(name: string, { type, validValues }: XmlType): string {
    const values = validValues?.value.map((value) => value.name);
    if (values) this.values.set(name, [...(this.values.get(name) ?? []), ...values]);
    else this.aliases.set(name, type);
    return name;
  }

  /** The stream's types are named `stream <name>`, since several share a name with another of JSON-RPC's. */
  private addStream({ definitions }: { definitions: Record<string, SwaggerType> }): void {
    const referred = (ref: string): string => ref.slice(ref.lastIndexOf('/') + 1);
    const propertiesOf = (type: SwaggerType = {}): [string, SwaggerType][] => [
      ...Object.entries(type.properties ?? {}),
      ...(type.allOf ?? []).flatMap((part) => propertiesOf(part.$ref ? definitions[referred(part.$ref)] : part)),
    ];
    const notation = (name: string, type: SwaggerType): string => {
      if (type.$ref) return `stream ${referred(type.$ref)}`;
      if (type.items) return `list(${notation(name, type.items)})`;
      if (type.additionalProperties) return `map(string,${notation(name, type.additionalProperties)})`;
      if (type.enum) this.values.set(name, type.enum);
      return type.enum ? name : type.format === 'date-time' ? 'dateTime' : (SWAGGER_SCALARS[type.type ?? ''] ?? name);
    };
    for (const [name, type] of Object.entries(definitions)) {
      const fields = propertiesOf(type).map(([key, field]) => [key, notation(`stream ${name}.${key}`, field)] as const);
      this.fields.set(`stream ${name}`, new Map(fields));
    }
  }
}
