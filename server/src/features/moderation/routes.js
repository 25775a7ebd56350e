import { Router } from 'express';

export function createModerationRouter() {
  return Router();
}
