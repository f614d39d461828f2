import { exercises } from '@gym/content/exercises/library';
import type { exerciseApi } from '@gym/domain/contracts/exercises';
import type { Handler } from '../middleware/handler';
import { slicePage } from '../models/resources';
import { prepareJson } from '../utils/preparedJson';

export const listExercises: Handler<typeof exerciseApi, 'GET /exercises'> = ({ query }) =>
  prepareJson(slicePage(exercises, query));
