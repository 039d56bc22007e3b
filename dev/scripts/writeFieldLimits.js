// Copies the request fields' limits out of the OpenAPI file, so that forms need no second copy.
const fs = require('node:fs');
const openApi = require('../../server/openapi.json');

const LIMIT_KEYS = ['maxLength', 'maxItems', 'minimum', 'maximum'];

function getLimits(property) {
  const variants = [property, property.items ?? {}, ...(property.anyOf ?? [])];
  const entries = variants.flatMap(Object.entries);
  return Object.fromEntries(
    entries.filter(([key]) => LIMIT_KEYS.includes(key)),
  );
}

function mapNonEmpty(object, getValue) {
  const entries = Object.entries(object)
    .map(([key, value]) => [key, getValue(value)])
    .filter(([, value]) => Object.keys(value).length > 0);
  return Object.fromEntries(entries);
}

const limits = mapNonEmpty(openApi.components.schemas, schema =>
  mapNonEmpty(schema.properties ?? {}, getLimits),
);
fs.writeFileSync(
  'src/api/fieldLimits.json',
  `${JSON.stringify(limits, null, 2)}\n`,
);
