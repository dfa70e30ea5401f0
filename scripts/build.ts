import { build } from 'esbuild';
import { exportWeb } from './export-web';

async function main(): Promise<void> {
  await build({
    entryPoints: ['server/main.ts'],
    outfile: 'dist/server/main.mjs',
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
  });
  await exportWeb('.');
  console.log('Built dist/server and dist/web. Run them with `npm start`.');
}

void main();
