import { Router } from 'express';

export function createLikesRouter() {
  return Router();
}
