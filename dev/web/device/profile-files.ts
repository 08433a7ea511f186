import type { Files } from '../../../app/src/device/system';

/** Kept in the browser's Cache Storage, as localStorage is too small for attachments. */
export function profileFiles(profile: string): Files {
  const open = () => caches.open(`${profile}/files`);
  return {
    write: async (name, bytes) => (await open()).put(`/${name}`, new Response(bytes.slice())),
    async read(name) {
      const file = await (await open()).match(`/${name}`);
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },
    remove: async (name) => void (await (await open()).delete(`/${name}`)),
    names: async () =>
      (await (await open()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  };
}
