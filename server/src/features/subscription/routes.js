import { Router } from 'express';

export function createSubscriptionRouter() {
  return Router();
}
