import { Router } from 'express';

export function createProfileRouter() {
  return Router();
}
