import { z } from 'zod';
import { id, instant, instantInput, requestId } from '../api/fields';
import { pageOf } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { directions } from './floors';

export const elevatorSchema = z.object({
  id,
  communityId: id,
  /** Stands for the controller, without giving its address away. */
  deviceId: z.string(),
  name: z.string(),
  floors: z.array(z.int()),
  online: z.boolean(),
  simulated: z.boolean(),
});
export type Elevator = z.output<typeof elevatorSchema>;

const elevatorCallSchema = z.object({
  id,
  elevatorId: id,
  floor: z.int(),
  direction: z.enum(directions),
  /** A relay can only say `sent`. The others need a controller that tells where the car is. */
  status: z.enum(['sent', 'coming', 'arrived']),
  carFloor: z.int().nullable(),
  at: instant,
});
export type ElevatorCall = z.output<typeof elevatorCallSchema>;

export const elevatorApi = {
  mine: route({
    method: 'GET',
    path: '/elevators',
    summary: 'The elevators that the caller may call',
    access: 'member',
    reply: pageOf(elevatorSchema),
  }),
  call: route({
    method: 'POST',
    path: '/elevators/:id/call',
    summary: 'Call the car to a floor. Answers what the controller returned within 8 s of the tap, or 504',
    access: 'member',
    body: z.object({
      floor: z.int(),
      direction: z.enum(directions),
      requestId,
      tappedAt: instantInput.optional(),
    }),
    reply: elevatorCallSchema,
  }),
  progress: route({
    method: 'GET',
    path: '/elevator-calls/:id',
    summary: 'The controller’s latest word on one of the caller’s calls',
    access: 'member',
    reply: elevatorCallSchema,
  }),
};

export const elevatorProblems = {
  silent: problem(504, 'no_response', 'Elevator did not respond', '电梯无响应'),
  refused: problem(
    424,
    'device_refused',
    'The elevator’s controller refused the call',
    '电梯控制器拒绝了本次呼叫',
  ),
  noRight: problem(403, 'no_right', 'This elevator does not serve your home', '该电梯不服务于您的房屋'),
  noButton: problem(
    400,
    'no_such_button',
    'This elevator cannot be called to that floor in that direction',
    '该电梯不能按此方向呼叫到该楼层',
  ),
  requestReused: problem(
    409,
    'request_reused',
    'That request id was used for another call',
    '该请求编号已用于另一次呼叫',
  ),
};
