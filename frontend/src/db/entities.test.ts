import { ENTITIES, ENTITY_NAMES } from './entities';
import { getDataColumns } from './recordColumns';
import openapi from '../../../backend/openapi.json';

const { schemas } = openapi.components;

const resolveReference = (reference) => schemas[reference.split('/').at(-1)];
const listVariants = (schema) => schema.anyOf ?? [schema];

function describeApiFields(entityName) {
  const recordSchema = resolveReference(schemas.SyncRecord.discriminator.mapping[entityName]);
  const dataSchema = resolveReference(recordSchema.properties.data.anyOf[0].$ref);
  return Object.entries(dataSchema.properties).map(([property, schema]) => ({
    property,
    isNullable: listVariants(schema).some(({ type }) => type === 'null'),
    enumValues: listVariants(schema).find(({ type }) => type === 'string')?.enum,
  }));
}

it.each(ENTITY_NAMES)('%s has the fields of the server’s schema', (entityName) => {
  const { table, enumValues } = ENTITIES[entityName];

  const fields = Object.entries(getDataColumns(table)).map(([property, column]) => ({
    property,
    isNullable: !column.notNull,
    enumValues: enumValues?.[property],
  }));

  expect(new Set(fields)).toEqual(new Set(describeApiFields(entityName)));
});
