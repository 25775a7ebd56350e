import { Router } from 'express';

export function createDiscoveryRouter() {
  return Router();
}
