import { buildServer } from './build-server';
import { exportWeb } from './export-web';

async function main(): Promise<void> {
  await buildServer('dist/server/main.mjs');
  await exportWeb('.');
  console.log('Built dist/server and dist/web. Run them with `npm start`.');
}

void main();
