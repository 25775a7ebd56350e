import { runShard } from '../support/runShard.js';

await runShard(3);
