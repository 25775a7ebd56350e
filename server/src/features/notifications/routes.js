import { Router } from 'express';

export function createNotificationsRouter() {
  return Router();
}
