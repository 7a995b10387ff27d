import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../../../dev/ports';
import { afterTest } from '../../support/clean-up';

export const pizzeria = (id: number, tags: Record<string, string>, lat = 38.9, lon = -77.26) => ({
  type: 'node',
  id,
  lat,
  lon,
  tags: { amenity: 'restaurant', cuisine: 'pizza', ...tags },
});

/** A local server that answers as Overpass does: results as JSON, and errors as HTML. */
export async function startOverpass(
  answer: { elements?: object[]; remark?: string },
  status = 200,
) {
  const requests: { method?: string; userAgent?: string; query: string | null }[] = [];
  const server = createServer(async (request, response) => {
    const query = new URLSearchParams(await text(request)).get('data');
    requests.push({ method: request.method, userAgent: request.headers['user-agent'], query });
    response.writeHead(status, { connection: 'close' });
    response.end(
      status === 200
        ? JSON.stringify({ version: 0.6, generator: 'Overpass API', ...answer })
        : '<html><body><p><strong>Error</strong>: runtime error</p></body></html>',
    );
  });
  const port = await listenOnLoopback(server);
  afterTest(() => server.close());
  return { url: `http://127.0.0.1:${port}/api/interpreter`, requests };
}
