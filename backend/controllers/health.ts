import type { healthApi } from '@gym/domain/contracts/health';
import { databaseAnswers } from '../config/database';
import type { PublicHandler } from '../middleware/handler';
import { unavailable } from '../utils/apiError';

export const showHealth: PublicHandler<typeof healthApi, 'GET /health'> = async () => {
  if (!(await databaseAnswers())) throw unavailable('The database is not answering');
  return { status: 'ok' as const };
};
