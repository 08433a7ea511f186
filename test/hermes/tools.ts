import path from 'node:path';

const folders: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };

/** React Native ships only the compiler, so the VM comes from the last release that had one. */
const packages = { hermesc: 'hermes-compiler/hermesc', hermes: 'hermes-engine-cli' };

/** Neither package has a build for Linux on Arm. */
export const hermesRunsHere = process.platform !== 'linux' || process.arch === 'x64';

export function hermesTool(name: keyof typeof packages): string {
  const folder = folders[process.platform] ?? 'linux64-bin';
  return path.join(import.meta.dirname, '../../node_modules', packages[name], folder, name);
}
