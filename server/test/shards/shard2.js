import { runShard } from '../support/runShard.js';

await runShard(2);
