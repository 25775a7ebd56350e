import { Router } from 'express';

export function createChatRouter() {
  return Router();
}
