import { Router } from 'express';

export function createPreferencesRouter() {
  return Router();
}
