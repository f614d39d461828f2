import type { enrolmentApi } from '@gym/domain/contracts/enrolments';
import { dateIn } from '@gym/domain/rules/calendar';
import type { Handler } from '../middleware/handler';
import { Enrolment } from '../models/Enrolment';
import { findPage } from '../models/resources';
import { follow, leave } from '../services/enrolments';
import { moveProgramOn, planProgram } from '../services/programPlans';
import { viewEnrolment, viewSlots } from '../services/trainingViews';

type Api = typeof enrolmentApi;

export const listEnrolments: Handler<Api, 'GET /enrolments'> = async ({
  user,
  query,
  timeZone,
  now,
}) => {
  const today = dateIn(timeZone, now);
  const page = await findPage(Enrolment, { userId: user.id }, { createdAt: -1 }, query);
  return {
    ...page,
    items: await Promise.all(page.items.map((item) => viewEnrolment(item, today))),
  };
};

export const followProgram: Handler<Api, 'POST /enrolments'> = async ({
  user,
  body,
  timeZone,
  now,
  res,
}) => {
  const today = dateIn(timeZone, now);
  const { enrolment, isNew } = await follow(user.id, body.programId, { now, today });
  if (!isNew) res.status(200);
  return viewEnrolment(enrolment, today);
};

export const leaveProgram: Handler<Api, 'POST /enrolments/:id/leave'> = async (call) => {
  const today = dateIn(call.timeZone, call.now);
  return viewEnrolment(await leave(call.user.id, call.params.id, today), today);
};

export const planRemainingDays: Handler<Api, 'POST /enrolments/:id/plan'> = async (call) => {
  const today = dateIn(call.timeZone, call.now);
  return {
    slots: await viewSlots(await planProgram(call.user.id, call.params.id, call.body, today)),
  };
};

export const moveMissedDays: Handler<Api, 'POST /enrolments/:id/move-on'> = async (call) => {
  const today = dateIn(call.timeZone, call.now);
  return { slots: await viewSlots(await moveProgramOn(call.user.id, call.params.id, today)) };
};
