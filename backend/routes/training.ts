import { enrolmentApi } from '@gym/domain/contracts/enrolments';
import { historyApi } from '@gym/domain/contracts/history';
import { planSlotApi } from '@gym/domain/contracts/planSlots';
import { sessionLogApi } from '@gym/domain/contracts/sessionLogs';
import {
  followProgram,
  leaveProgram,
  listEnrolments,
  moveMissedDays,
  planRemainingDays,
} from '../controllers/enrolments';
import { listRecords, showSeries, showTrainingWeeks } from '../controllers/history';
import { editSlot, listSlots, planDay, unplanDay } from '../controllers/planSlots';
import { addLog, editLog, listLogs, removeLog, showLog } from '../controllers/sessionLogs';
import { signedIn } from '../middleware/guards';
import { type Route, routeTable } from './routeTable';

export const trainingRoutes: Route[] = [
  ...routeTable(sessionLogApi, {
    'GET /session-logs': [signedIn, listLogs],
    'POST /session-logs': [signedIn, addLog],
    'GET /session-logs/:id': [signedIn, showLog],
    'PATCH /session-logs/:id': [signedIn, editLog],
    'DELETE /session-logs/:id': [signedIn, removeLog],
  }),
  ...routeTable(historyApi, {
    'GET /exercise-records': [signedIn, listRecords],
    'GET /exercise-series': [signedIn, showSeries],
    'GET /training-weeks': [signedIn, showTrainingWeeks],
  }),
  ...routeTable(enrolmentApi, {
    'GET /enrolments': [signedIn, listEnrolments],
    'POST /enrolments': [signedIn, followProgram],
    'POST /enrolments/:id/leave': [signedIn, leaveProgram],
    'POST /enrolments/:id/plan': [signedIn, planRemainingDays],
    'POST /enrolments/:id/move-on': [signedIn, moveMissedDays],
  }),
  ...routeTable(planSlotApi, {
    'GET /plan-slots': [signedIn, listSlots],
    'POST /plan-slots': [signedIn, planDay],
    'PATCH /plan-slots/:id': [signedIn, editSlot],
    'DELETE /plan-slots/:id': [signedIn, unplanDay],
  }),
];
