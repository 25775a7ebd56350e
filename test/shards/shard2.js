import { defineShard } from './defineShard.js';

defineShard(2);
