import { guardianApi } from '@smart-community/core/care/guardians';
import { sensorApi } from '@smart-community/core/sensors/api';
import { createReaderServer } from '@smart-community/gateway/readers/http-reader';
import { intakeOf } from '@smart-community/gateway/sensors/intake';
import { SimulatedSensor } from '@smart-community/gateway/simulators/sensors';
import { once } from 'node:events';

/** Resolves once the built-in gateway holds what the server has sent it, and the server what it has spooled. */
export async function settleSensors(world, gatewayId: string) {
  const gateway = world.standIn.gateways.get(gatewayId);
  await world.server.gateways.link(gatewayId)?.inTurn(() => {});
  await gateway.heartbeat();
  await intakeOf(gateway).send();
}

/** Posts to a built-in gateway's listener over HTTP, and waits for the report to travel as far as it can. */
export async function postTo(world, gatewayId: string, path: string, body: object | string) {
  await settleSensors(world, gatewayId);
  const port = createReaderServer(world.standIn.gateways.get(gatewayId)).listen(0, '127.0.0.1');
  await once(port, 'listening');
  try {
    const device = new SimulatedSensor('indoor', `http://127.0.0.1:${port.address().port}${path}`);
    const response = await device.post(typeof body === 'string' ? body : JSON.stringify(body));
    const reply = { status: response.status, ...(await response.json()) };
    await settleSensors(world, gatewayId);
    return reply;
  } finally {
    port.close();
  }
}

/** Registers an HTTP sensor on the estate's built-in gateway. `send` is the device reporting. */
export async function fitSensor(world, { admin }, kind: string, details = {}) {
  const sensor = await admin.call(sensorApi.create, { body: { name: `Test ${kind}`, kind, ...details } });
  return { ...sensor, send: (body: object | string) => postTo(world, sensor.gatewayId, sensor.path, body) };
}

/** A link that the ward has accepted. */
export async function linked(guardian, ward, silenceHours = 6) {
  const { id } = await guardian.call(guardianApi.create, { body: { wardId: ward.userId, silenceHours } });
  return ward.call(guardianApi.accept, { params: { id } });
}
