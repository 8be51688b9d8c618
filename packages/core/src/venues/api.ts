import { z } from 'zod';
import {
  because,
  calendarDate,
  done,
  id,
  instant,
  instantInput,
  optionalText,
  phraseSchema,
  requestId,
  text,
  timeOfDay,
} from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { codeCheckApi } from '../doors/code-checks';
import { hasSlots, MAX_BOOKING_LEAD_DAYS, MAX_FUTURE_BOOKINGS } from './slots';

export const venueInput = z
  .object({
    name: text(60),
    openFrom: timeOfDay,
    openTo: timeOfDay,
    note: optionalText(500).default(''),
    requestId,
  })
  // A time picker cannot show 24:00.
  .transform(venue => ({ ...venue, openTo: venue.openTo === '00:00' ? '24:00' : venue.openTo }))
  .refine(
    hasSlots,
    because('Must be at least 30 minutes after opening', '须至少晚于开放时间 30 分钟', ['openTo']),
  );

const venueSchema = z.object({
  id,
  name: z.string(),
  openFrom: z.string(),
  openTo: z.string(),
  note: z.string(),
});
export type Venue = z.output<typeof venueSchema>;

const bookingSchema = z.object({
  id,
  venueId: id,
  venueName: z.string(),
  userId: id,
  start: instant,
  end: instant,
  status: z.enum(['booked', 'cancelled']),
  checkedInAt: instant.nullable(),
});
export type Booking = z.output<typeof bookingSchema>;

const deskBookingSchema = bookingSchema.extend({ userName: z.string(), place: phraseSchema.nullable() });
export type DeskBooking = z.output<typeof deskBookingSchema>;

const slotSchema = z.object({ start: instant, end: instant, state: z.enum(['free', 'taken', 'past']) });
export type VenueSlot = z.output<typeof slotSchema>;

const checkInSchema = codeCheckApi.check.reply.extend({
  /** Null unless the code is good and its holder has this venue now. */
  booking: bookingSchema.nullable(),
  wasAlreadyIn: z.boolean(),
});
export type CheckIn = z.output<typeof checkInSchema>;

const date = calendarDate.refine(
  value => value >= '2000' && value < '2100',
  because('Choose a date in this century', '请选择有效的日期'),
);

export const venueApi = {
  list: route({
    method: 'GET',
    path: '/venues',
    summary: 'The venues that can be booked, by name',
    access: 'member',
    query: pageQuery,
    reply: pageOf(venueSchema),
  }),
  create: route({
    method: 'POST',
    path: '/venues',
    summary: 'Add a venue, with its daily hours on the community’s clocks',
    access: 'amenities.manage',
    body: venueInput,
    reply: venueSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/venues/:id',
    summary: 'Change a venue. Bookings already made stand',
    access: 'amenities.manage',
    body: venueInput,
    reply: venueSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/venues/:id',
    summary: 'Remove a venue, cancel its future bookings and tell their holders',
    access: 'amenities.manage',
    reply: done,
  }),
  slots: route({
    method: 'GET',
    path: '/venues/:id/slots',
    summary: 'The 30-minute slots of one local date, and which are free',
    access: 'member',
    query: z.object({ date }),
    reply: z.object({ slots: z.array(slotSchema) }),
  }),
  bookings: route({
    method: 'GET',
    path: '/venues/:id/bookings',
    summary: 'Who has booked a venue on one local date',
    access: 'amenities.serve',
    query: pageQuery.extend({ date }),
    reply: pageOf(deskBookingSchema),
  }),
  checkIn: route({
    method: 'POST',
    path: '/venues/:id/check-ins',
    summary: 'Check in the holder of a My Code, from 15 minutes before their booking until its end',
    access: 'amenities.serve',
    unaudited: true,
    body: codeCheckApi.check.body,
    reply: checkInSchema,
  }),
};

export const bookingApi = {
  list: route({
    method: 'GET',
    path: '/bookings',
    summary:
      'The caller’s bookings, latest first. `when=upcoming` gives those that stand and have not ended, soonest first',
    access: 'member',
    query: pageQuery.extend({ when: z.enum(['upcoming', 'all']).default('all') }),
    reply: pageOf(bookingSchema),
  }),
  create: route({
    method: 'POST',
    path: '/bookings',
    summary: 'Book a run of free slots, from 30 minutes to 4 hours',
    access: 'member',
    body: z.object({ venueId: id, start: instantInput, end: instantInput, requestId }),
    reply: bookingSchema,
  }),
  cancel: route({
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel one’s own booking, at least an hour before its start',
    access: 'member',
    reply: bookingSchema,
  }),
  revoke: route({
    method: 'POST',
    path: '/bookings/:id/revoke',
    summary: 'Cancel anyone’s booking that has not ended, and tell them',
    access: 'amenities.manage',
    reply: bookingSchema,
  }),
};

export const bookingProblems = {
  length: problem(
    400,
    'booking_length',
    'A booking lasts from 30 minutes to 4 hours',
    '每次预约须为 30 分钟至 4 小时',
  ),
  past: problem(400, 'booking_past', 'That time has passed', '该时段已过'),
  tooFarAhead: problem(
    400,
    'booking_too_far_ahead',
    `Book at most ${MAX_BOOKING_LEAD_DAYS} days ahead`,
    `最多可提前 ${MAX_BOOKING_LEAD_DAYS} 天预约`,
  ),
  outsideHours: problem(
    400,
    'outside_hours',
    'Choose whole 30-minute slots within the venue’s opening hours',
    '请选择场地开放时间内完整的 30 分钟时段',
  ),
  overlap: problem(409, 'booking_overlap', 'That time overlaps another booking', '该时段与其他预约重叠'),
  tooMany: problem(
    409,
    'too_many_bookings',
    `You already have ${MAX_FUTURE_BOOKINGS} future bookings`,
    `您已有 ${MAX_FUTURE_BOOKINGS} 个未开始的预约`,
  ),
  tooLate: problem(
    409,
    'too_late_to_cancel',
    'A booking cannot be cancelled less than 1 hour before its start',
    '开始前 1 小时内不能取消预约',
  ),
  over: problem(409, 'booking_over', 'This booking has ended', '该预约已结束'),
};
