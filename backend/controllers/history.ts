import type { historyApi } from '@gym/domain/contracts/history';
import { dateIn } from '@gym/domain/rules/calendar';
import { seriesWithLogs } from '@gym/domain/rules/records';
import type { Handler } from '../middleware/handler';
import { ExerciseRecord } from '../models/ExerciseRecord';
import { slicePage } from '../models/resources';
import { SessionLog, toLog } from '../models/SessionLog';
import { trainingWeeksOf } from '../services/logTally';

type Api = typeof historyApi;

export const listRecords: Handler<Api, 'GET /exercise-records'> = async ({ user, query }) => {
  const rows = await ExerciseRecord.find({ userId: user.id })
    .sort({ 'record.lastDoneAt': -1, _id: 1 })
    .lean();
  return slicePage(
    rows.map(({ record }) => record),
    query,
  );
};

export const showSeries: Handler<Api, 'GET /exercise-series'> = async ({ user, query }) => {
  const rows = await SessionLog.find({ userId: user.id, exerciseKeys: query.key })
    .sort({ doneAt: -1 })
    .limit(query.limit)
    .lean();
  return { performances: seriesWithLogs([], rows.map(toLog), query.key) };
};

export const showTrainingWeeks: Handler<Api, 'GET /training-weeks'> = ({ user, timeZone, now }) =>
  trainingWeeksOf(user.id, timeZone, dateIn(timeZone, now));
