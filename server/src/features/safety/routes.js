import { Router } from 'express';

export function createSafetyRouter() {
  return Router();
}
