import type { planSlotApi } from '@gym/domain/contracts/planSlots';
import { dateIn, weekStartOf } from '@gym/domain/rules/calendar';
import type { Handler } from '../middleware/handler';
import { PlanSlot } from '../models/PlanSlot';
import { findPage } from '../models/resources';
import { addSlot, changeSlot, deleteSlot } from '../services/planSlots';
import { viewSlot, viewSlots } from '../services/trainingViews';

type Api = typeof planSlotApi;

export const listSlots: Handler<Api, 'GET /plan-slots'> = async ({
  user,
  query,
  timeZone,
  now,
}) => {
  const weekStart = query.weekStart ?? weekStartOf(dateIn(timeZone, now));
  const page = await findPage(
    PlanSlot,
    { userId: user.id, weekStart },
    { weekday: 1, position: 1 },
    query,
  );
  return { ...page, items: await viewSlots(page.items) };
};

export const planDay: Handler<Api, 'POST /plan-slots'> = async ({ user, body, timeZone, now }) =>
  viewSlot(await addSlot(user.id, body, dateIn(timeZone, now)));

export const editSlot: Handler<Api, 'PATCH /plan-slots/:id'> = async (call) =>
  viewSlot(
    await changeSlot(call.user.id, call.params.id, call.body, dateIn(call.timeZone, call.now)),
  );

export const unplanDay: Handler<Api, 'DELETE /plan-slots/:id'> = ({
  user,
  params,
  timeZone,
  now,
}) => deleteSlot(user.id, params.id, dateIn(timeZone, now));
