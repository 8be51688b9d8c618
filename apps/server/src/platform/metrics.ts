import { GATEWAY_NAMESPACE } from '@smart-community/core/gateways/protocol';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Histogram } from 'prom-client';
import type { Feature, Server } from './server';

const timings = new WeakMap<Server, Histogram<'method' | 'route' | 'status'>>();

/** Prometheus metrics, on a loopback port of their own so that the public address never serves them. */
export const metrics: Feature = {
  migrations: {},
  tables: {},
  register(server) {
    if (!server.options.settings.METRICS_PORT) return;
    server.http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
      timings
        .get(server)
        ?.observe({ method, route: routeOptions.url ?? 'unknown', status: statusCode }, elapsedTime / 1000);
      done();
    });
  },
  async start(server) {
    const port = server.options.settings.METRICS_PORT;
    if (!port) return;
    const { Registry, Histogram, Gauge, collectDefaultMetrics } = (await import('prom-client')).default;
    const register = new Registry();
    const registers = [register];
    collectDefaultMetrics({ register });
    const labelNames = ['method', 'route', 'status'] as const;
    timings.set(
      server,
      new Histogram({ name: 'http_request_duration_seconds', help: 'Time to answer', labelNames, registers }),
    );
    for (const [name, namespace] of Object.entries({ phones: '/', gateways: GATEWAY_NAMESPACE })) {
      const gauge: InstanceType<typeof Gauge> = new Gauge({
        name: `connected_${name}`,
        help: `Sockets of ${name} on this server`,
        registers,
        collect: () => gauge.set(server.io.of(namespace).sockets.size),
      });
    }
    const endpoint = createServer(async (_request, response) => {
      response.writeHead(200, { 'content-type': register.contentType }).end(await register.metrics());
    });
    await once(endpoint.listen(port, '127.0.0.1'), 'listening');
    return () => void endpoint.close();
  },
};
