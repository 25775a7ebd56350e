import { defineShard } from './defineShard.js';

defineShard(3);
