import { Router } from 'express';

export function createSettingsRouter() {
  return Router();
}
