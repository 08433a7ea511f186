import { resetDevDatabase } from './run/dev-database';
import { exitWith } from './run/set-up-error';

await resetDevDatabase().catch(exitWith);
console.log('The dev database and its chains are empty. npm run dev fills them again.');
