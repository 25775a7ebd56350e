import http from 'node:http';
import express from 'express';
import { collectDefaultMetrics, Registry } from 'prom-client';
import { collectGauges } from './collectGauges.js';

/** Creates the HTTP server of GET /metrics. It has no authentication, and so a port of its own. */
export function createMetricsServer(context) {
  collectDefaultMetrics({ register: context.metrics.registry });
  const app = express();
  app.get('/metrics', async (_request, response) => {
    const registry = Registry.merge([context.metrics.registry, await collectGauges(context)]);
    response.set('Content-Type', registry.contentType).end(await registry.metrics());
  });
  return http.createServer(app);
}
