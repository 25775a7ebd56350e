import { Router } from 'express';

export function createVerificationRouter() {
  return Router();
}
