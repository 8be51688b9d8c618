/** A gateway dials this namespace once per camera connection, with `{key, tunnelId}` as the handshake's auth. */
export const TUNNEL_NAMESPACE = '/camera-tunnel';
/** The refusal of a server that did not ask for this tunnel. Behind a load balancer, another did. */
export const NOT_THIS_SERVER = 'not_this_server';

export interface TunnelRequest {
  tunnelId: string;
  /** Null for the simulated camera. */
  device: { host: string; port: number } | null;
}

export type TunnelFault = 'unreachable' | 'no_ffmpeg';

export interface GatewayToTunnel {
  /** The next piece waits for `onTaken`, so that a slow link holds the camera back instead of filling memory. */
  bytes: (piece: Uint8Array, onTaken: () => void) => void;
  fault: (fault: TunnelFault, onTaken: () => void) => void;
}

export interface TunnelToGateway {
  bytes: (piece: Uint8Array) => void;
}

declare module '../gateways/protocol' {
  interface ServerToGateway {
    'camera:tunnel': (request: TunnelRequest) => void;
  }
}
