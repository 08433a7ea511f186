import { hash } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Plugin } from 'vite';

/** Animations need Babel's worklets pass, libraries included. It is slow, so its output is kept. */
export function workletsPlugin(cacheDir: string): Plugin {
  async function compile(code: string, filename: string): Promise<string> {
    const { transformAsync } = await import('@babel/core');
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return result?.code ?? code;
  }

  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\.dev\// },
        code: /['"]worklet['"]|react-native-reanimated/,
      },
      async handler(source, filename) {
        const kept = join(cacheDir, hash('sha1', filename + source));
        const code = await readFile(kept, 'utf8').catch(async () => {
          const compiled = await compile(source, filename);
          await mkdir(cacheDir, { recursive: true });
          await writeFile(`${kept}.${process.pid}`, compiled);
          await rename(`${kept}.${process.pid}`, kept);
          return compiled;
        });
        return { code, map: null };
      },
    },
  };
}
