import { z } from 'zod';
import { sanitizeText } from '../tokens/catalogue';

export const MAX_NAME_LENGTH = 80;
const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_TRAITS = 50;

/** A field of an unexpected type becomes null, so it does not invalidate the document. */
const createTextSchema = (maxLength: number) =>
  z
    .union([z.string(), z.number(), z.boolean()])
    .transform((value) => sanitizeText(String(value), maxLength) || null)
    .catch(null);

const nameSchema = createTextSchema(MAX_NAME_LENGTH);
const sourceSchema = z.string().trim().catch('');
const traitSchema = z.object({ trait_type: nameSchema, value: nameSchema });

const documentSchema = z.object({
  name: nameSchema,
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  image: sourceSchema,
  image_url: sourceSchema,
  image_data: sourceSchema,
  attributes: z
    .union([
      z.array(z.unknown()),
      z
        .record(z.string(), z.unknown())
        .transform((record) =>
          Object.entries(record).map(([name, value]) => ({ trait_type: name, value })),
        ),
    ])
    .catch([]),
});

function parseTraits(attributes: unknown[]) {
  const traits = attributes.slice(0, MAX_TRAITS).flatMap((attribute) => {
    const trait = traitSchema.safeParse(attribute).data;
    return trait?.value ? { name: trait.trait_type, value: trait.value } : [];
  });
  const distinctTraits = new Map(traits.map((trait) => [JSON.stringify(trait), trait]));
  return [...distinctTraits.values()];
}

/** Wraps inline SVG markup in a `data:` URI. */
const toImageUri = (source: string) =>
  source.startsWith('<')
    ? `data:image/svg+xml;base64,${Buffer.from(source).toString('base64')}`
    : source;

/** Parses ERC-721 metadata with the common marketplace extensions. Throws unless a JSON object. */
export function parseMetadata(content: Buffer) {
  // TextDecoder strips a byte order mark, which JSON.parse rejects.
  const document = documentSchema.parse(JSON.parse(new TextDecoder().decode(content)));
  return {
    name: document.name,
    description: document.description,
    traits: parseTraits(document.attributes),
    imageUri: toImageUri(document.image || document.image_url || document.image_data) || null,
  };
}
