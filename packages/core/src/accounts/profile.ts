import { z } from 'zod';
import { because, done, id, instant } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { isEmail, signInAddress } from './address';
import { userSchema } from './api';
import { signInApi } from './sign-in';

const signedInPhoneSchema = z.object({
  id,
  deviceName: z.string(),
  isThisOne: z.boolean(),
  /** Signed in with a code from the office rather than a sent one. */
  byOffice: z.boolean(),
  createdAt: instant,
  lastUsedAt: instant,
});
export type SignedInPhone = z.output<typeof signedInPhoneSchema>;

export const newNumberInput = z.object({
  to: signInAddress.refine(address => !isEmail(address), because('Enter a mobile number', '请输入手机号')),
});

export const profileApi = {
  phones: route({
    method: 'GET',
    path: '/me/sessions',
    summary: 'The phones and browsers where the caller is signed in, newest first',
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(signedInPhoneSchema),
  }),
  signOutPhone: route({
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'Sign one of the caller’s phones out, with its door key',
    access: 'signedIn',
    reply: done,
  }),
  changeNumber: route({
    method: 'PUT',
    path: '/me/phone',
    summary: 'Change one’s mobile number, proved by the code that POST /auth/code sent to the new one',
    access: 'signedIn',
    body: newNumberInput.extend({ code: signInApi.verify.body.shape.code }),
    reply: userSchema,
  }),
  exportData: route({
    method: 'GET',
    path: '/me/export',
    summary: 'Everything stored about the caller, as one JSON file',
    access: 'signedIn',
    reply: 'file',
  }),
  deleteAccount: route({
    method: 'DELETE',
    path: '/me',
    summary: 'End all the caller’s access, erase their data and anonymise what estates must keep',
    access: 'signedIn',
    reply: done,
  }),
};

export const profileProblems = {
  numberTaken: problem(
    409,
    'number_taken',
    'That number has an account of its own. Sign in with it and delete that account first',
    '该手机号已有账号，请先用它登录并注销该账号',
  ),
  needsSentCode: problem(
    403,
    'needs_sent_code',
    'A sign-in from the office cannot change your number. Sign in with a code sent to you',
    '使用物业验证码登录时不能更换手机号，请改用发送给您的验证码登录',
  ),
};
