import { Router } from 'express';

export function createCitiesRouter() {
  return Router();
}
