import { strFromU8, unzipSync } from 'fflate';
import { buildExport } from '../../src/features/settings/exportService.js';

/** Requests and builds an export without the job workers, and resolves to GET /me/export. */
export async function createReadyExport(server, member) {
  const { data } = await member.http.post('/me/export');
  await buildExport(server.context, { exportId: data.id });
  return (await member.http.get('/me/export')).data;
}

/** Returns the entries of the `zip` bytes by name: a parsed value for JSON, otherwise a Buffer. */
export function readZipEntries(zip) {
  const entries = Object.entries(unzipSync(zip)).map(([name, content]) => [
    name,
    name.endsWith('.json') ? JSON.parse(strFromU8(content)) : Buffer.from(content),
  ]);
  return Object.fromEntries(entries);
}

export async function downloadExportEntries(member) {
  const response = await member.http.get('/me/export/file', { responseType: 'arraybuffer' });
  return readZipEntries(response.data);
}
