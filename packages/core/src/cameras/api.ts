import { z } from 'zod';
import { done, id, optionalText, refuse, requestId, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { phrase } from '../phrase';
import { streamLinkSchema } from '../streams/api';
import { readCameraAddress, writeCameraAddress } from './address';

export const MAX_STREAMS_PER_PERSON = 4;

const cameraSchema = z.object({
  id,
  communityId: id,
  name: z.string(),
  streamId: id,
  public: z.boolean(),
  /** Whether its gateway is connected. */
  online: z.boolean(),
  simulated: z.boolean(),
});
export type Camera = z.output<typeof cameraSchema>;

const setupSchema = cameraSchema.extend({
  gatewayId: id,
  address: z.string(),
  username: z.string(),
  hasPassword: z.boolean(),
});
export type CameraSetup = z.output<typeof setupSchema>;

const WRONG_ADDRESS = phrase(
  'Use an address such as rtsp://192.168.1.64/stream, with no password in it',
  '请使用类似 rtsp://192.168.1.64/stream 的地址，其中不要包含密码',
);
export const NEEDS_GATEWAY = phrase(
  'Choose a gateway on the same network as the camera',
  '请选择与摄像头在同一网络的网关',
);

export const cameraInput = z
  .object({
    name: text(60),
    public: z.boolean().default(false),
    simulated: z.boolean().default(false),
    gatewayId: id.nullable().default(null),
    address: optionalText(300).default(''),
    username: optionalText(64).default(''),
    /** Left empty, the stored one is kept, as long as the gateway, host and port stay the same. */
    password: optionalText(128).default(''),
    requestId,
  })
  .transform((camera, context) => {
    if (camera.simulated) return { ...camera, gatewayId: null, address: '', username: '', password: '' };
    const address = readCameraAddress(camera.address);
    if (!camera.gatewayId) refuse(context, NEEDS_GATEWAY, ['gatewayId']);
    if (!address) return refuse(context, WRONG_ADDRESS, ['address']);
    return { ...camera, address: writeCameraAddress(address) };
  });
export type CameraInput = z.output<typeof cameraInput>;

export const cameraApi = {
  list: route({
    method: 'GET',
    path: '/cameras',
    summary: 'The cameras that the caller may watch: public ones, or for staff all',
    access: 'member',
    query: pageQuery,
    reply: pageOf(cameraSchema),
  }),
  link: route({
    method: 'POST',
    path: '/cameras/:id/link',
    summary: 'A link, good for a minute, to the stream page playing this camera',
    access: 'member',
    reply: streamLinkSchema,
  }),
  setups: route({
    method: 'GET',
    path: '/registry/cameras',
    summary: 'Every camera with its address, but never its password',
    access: 'cameras.manage',
    query: pageQuery,
    reply: pageOf(setupSchema),
  }),
  create: route({
    method: 'POST',
    path: '/cameras',
    summary: 'Add a camera',
    access: 'cameras.manage',
    body: cameraInput,
    reply: setupSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/cameras/:id',
    summary: 'Change a camera',
    access: 'cameras.manage',
    body: cameraInput,
    reply: setupSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/cameras/:id',
    summary: 'Delete a camera',
    access: 'cameras.manage',
    reply: done,
  }),
};

export const cameraProblems = {
  noMediaServer: problem(
    409,
    'no_media_server',
    'Live video needs MediaMTX. Ask whoever runs the server to install it',
    '实时视频需要 MediaMTX，请联系服务器管理员安装',
  ),
  mediaServerFailed: problem(
    409,
    'media_server_failed',
    'The video server, MediaMTX, did not answer',
    '视频服务 MediaMTX 没有响应',
  ),
  noFfmpeg: problem(
    409,
    'no_ffmpeg',
    'The simulated camera needs ffmpeg. Ask whoever runs the server to install it',
    '模拟摄像头需要 ffmpeg，请联系服务器管理员安装',
  ),
  gatewayAway: problem(409, 'camera_offline', 'This camera’s gateway is offline', '该摄像头的网关已离线'),
  unreachable: problem(
    409,
    'camera_unreachable',
    'The gateway cannot reach the camera',
    '网关无法连接摄像头',
  ),
  noVideo: problem(
    409,
    'camera_silent',
    'The camera sent no video. Its address or password may be wrong',
    '摄像头未发送视频，地址或密码可能有误',
  ),
  wrongCodec: problem(
    409,
    'camera_codec',
    'This phone cannot play the camera’s format. Staff can set the camera to H.264',
    '此手机无法播放该摄像头的格式，物业可将摄像头设为 H.264',
  ),
  tooManyStreams: problem(
    409,
    'too_many_streams',
    `One person can watch ${MAX_STREAMS_PER_PERSON} streams at a time`,
    `每人最多同时观看 ${MAX_STREAMS_PER_PERSON} 路视频`,
  ),
};
