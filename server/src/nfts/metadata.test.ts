import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startMetadataServer } from '../../../dev/nfts/metadata-server';
import { parseMetadata } from './parse-metadata';
import { rasterizeImage } from './rasterize-image';
import { readUri } from './read-uri';

const CID = `Qm${'a'.repeat(44)}`;
const host = await startMetadataServer();
afterAll(host.stop);

describe('readUri', () => {
  const readText = async (uri: string) => (await readUri(host.env, uri, 100)).toString();
  host.files.set(`/ipfs/${CID}/1.json`, 'from the gateway');

  test.each([
    ['data:application/json;base64,eyJhIjoxfQ==', '{"a":1}'],
    ['data:application/json,%7B%22a%22%3A%22%E5%85%83%22%7D', '{"a":"元"}'],
    ['data:application/json;utf8,{"a":"#1, 100%22"}', '{"a":"#1, 100%22"}'],
    ['data:image/svg+xml,<svg width="100%" fill="%23f00"/>', '<svg width="100%" fill="#f00"/>'],
  ])('decodes %s', async (uri, expected) => {
    expect(await readText(uri)).toBe(expected);
  });

  test.each([`ipfs://${CID}/1.json`, `ipfs://ipfs/${CID}/1.json`])(
    'reads %s from the gateway',
    async (uri) => {
      expect(await readText(uri)).toBe('from the gateway');
    },
  );

  test('rewrites the URL of another gateway to the configured one', async () => {
    host.files.set(`/configured/ipfs/${CID}`, 'rewritten');
    const env = { ...host.env, IPFS_GATEWAY_URL: `${host.url}/configured/ipfs/` };
    expect((await readUri(env, `${host.url}/ipfs/${CID}`, 100)).toString()).toBe('rewritten');
  });

  test('rejects an IPFS path that leaves its CID', async () => {
    await expect(readText(`ipfs://${CID}/../../admin`)).rejects.toThrow('outside CID');
  });

  test('rejects an IPFS URI if no gateway is configured', async () => {
    await expect(readUri({}, `ipfs://${CID}`, 100)).rejects.toThrow('invalid_url');
  });

  test('applies maxBytes to a data: URI', async () => {
    await expect(readText(`data:,${'x'.repeat(101)}`)).rejects.toThrow('maxBytes');
  });
});

describe('parseMetadata', () => {
  const parseDocument = (document: unknown) => parseMetadata(Buffer.from(JSON.stringify(document)));

  test('ignores fields of the wrong type', () => {
    expect(parseDocument({ name: 7, description: {}, image: [], attributes: 'none' })).toEqual({
      name: '7',
      description: null,
      traits: [],
      imageUri: null,
    });
  });

  test('keeps each valid trait once', () => {
    const level = { trait_type: 'Level', value: 0 };
    const attributes = [level, null, { value: 'Rare' }, { trait_type: 'Empty' }, level];
    expect(parseDocument({ attributes }).traits).toEqual([
      { name: 'Level', value: '0' },
      { name: null, value: 'Rare' },
    ]);
  });

  test('reads traits from an object', () => {
    const { traits } = parseDocument({ attributes: { Sky: 'Dusk' } });
    expect(traits).toEqual([{ name: 'Sky', value: 'Dusk' }]);
  });

  test('removes control and direction characters', () => {
    expect(parseDocument({ name: 'Lan\u0000tern\u202e\n#1' }).name).toBe('Lantern #1');
  });

  test('accepts a byte order mark', () => {
    expect(parseMetadata(Buffer.from('\ufeff{"name":"Lantern"}')).name).toBe('Lantern');
  });

  test('wraps inline image_data in a data: URI', () => {
    const { imageUri } = parseDocument({ image_data: '<svg/>' });
    expect(imageUri).toBe('data:image/svg+xml;base64,PHN2Zy8+');
  });
});

describe('rasterizeImage', () => {
  const createSvg = (content: string) =>
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 100"><rect width="200" height="100"/>${content}</svg>`,
    );
  const createWhitePng = () =>
    sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
      .png()
      .toBuffer();
  async function isImageRendered(href: string) {
    const svg = createSvg(`<image href="${href}" width="200" height="100"/>`);
    const { channels } = await sharp((await rasterizeImage(svg)).thumbnail).stats();
    return channels.some(({ max }) => max > 128);
  }

  test('converts an SVG to WebP and keeps its aspect ratio', async () => {
    const { large } = await rasterizeImage(createSvg(''));
    const expected = { format: 'webp', width: 1024, height: 512 };
    expect(await sharp(large).metadata()).toMatchObject(expected);
  });

  test('renders an image embedded in an SVG', async () => {
    const href = `data:image/png;base64,${(await createWhitePng()).toString('base64')}`;
    expect(await isImageRendered(href)).toBe(true);
  });

  test('does not request a URL that an SVG references', async () => {
    await isImageRendered(`${host.url}/referenced.png`);
    expect(host.requestedPaths).not.toContain('/referenced.png');
  });

  test('does not render a file that an SVG references', async () => {
    const directory = await mkdtemp(join(tmpdir(), 'sycee-nft-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const path = join(directory, 'white.png');
    await writeFile(path, await createWhitePng());
    expect(await isImageRendered(pathToFileURL(path).href)).toBe(false);
  });

  test('rejects content that is not an image', async () => {
    await expect(rasterizeImage(Buffer.from('<html/>'))).rejects.toThrow('unsupported image');
  });

  test('kills the decoder at the timeout', async () => {
    await expect(rasterizeImage(createSvg(''), { timeoutMs: 1 })).rejects.toMatchObject({
      signal: 'SIGKILL',
    });
  });

  test('kills the decoder only if an image needs more than maxMemoryBytes', async () => {
    const limits = { maxMemoryBytes: 160 * 1024 * 1024 };
    // An interlaced PNG is decoded whole: this one takes 144 MB.
    const create = { width: 6000, height: 6000, channels: 4, background: 'white' } as const;
    const largePng = await sharp({ create })
      .png({ progressive: true, compressionLevel: 1 })
      .toBuffer();
    await expect(rasterizeImage(await createWhitePng(), limits)).resolves.toHaveProperty('large');
    await expect(rasterizeImage(largePng, limits)).rejects.toThrow(`(${limits.maxMemoryBytes})`);
  });
});
