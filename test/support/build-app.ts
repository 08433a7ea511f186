import { build } from 'vite';
import { webConfig } from '../../dev/bundler/web-config';

export default async function buildApp() {
  await build(webConfig('production'));
}
