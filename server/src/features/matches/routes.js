import { Router } from 'express';

export function createMatchesRouter() {
  return Router();
}
