import type { sessionLogApi } from '@gym/domain/contracts/sessionLogs';
import type { Handler } from '../middleware/handler';
import { LogTally } from '../models/LogTally';
import { SessionLog, toLog } from '../models/SessionLog';
import { correctLog, deleteLog, ownLog, storeLog } from '../services/sessionLogs';

type Api = typeof sessionLogApi;

export const addLog: Handler<Api, 'POST /session-logs'> = async ({ user, body, now, res }) => {
  const { log, isNew } = await storeLog(user.id, body, now);
  if (!isNew) res.status(200);
  return log;
};

export const listLogs: Handler<Api, 'GET /session-logs'> = async ({ user, query }) => {
  // The tally spares a count, whose cost would grow with the history.
  const [rows, tally] = await Promise.all([
    SessionLog.find({ userId: user.id })
      .sort({ doneAt: -1, _id: -1 })
      .skip((query.page - 1) * query.pageSize)
      .limit(query.pageSize)
      .lean(),
    LogTally.findById(user.id).lean(),
  ]);
  return { items: rows.map(toLog), ...query, total: tally?.sessions ?? 0 };
};

export const showLog: Handler<Api, 'GET /session-logs/:id'> = ({ user, params }) =>
  ownLog(user.id, params.id);

export const editLog: Handler<Api, 'PATCH /session-logs/:id'> = ({ user, params, body, now }) =>
  correctLog(user.id, params.id, body, now);

export const removeLog: Handler<Api, 'DELETE /session-logs/:id'> = ({ user, params }) =>
  deleteLog(user.id, params.id);
