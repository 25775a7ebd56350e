import { defineShard } from './defineShard.js';

defineShard(1);
