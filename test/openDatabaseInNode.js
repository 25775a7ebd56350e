import { register } from 'node:module';

// Node cannot parse the models' decorators, so the loader must be registered before their import.
register('./decoratorLoader.js', import.meta.url);

export const { openDatabase } = await import('../src/database/openDatabase.js');
