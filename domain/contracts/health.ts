import { z } from 'zod';
import type { Api } from './endpoint';

export const healthApi = {
  'GET /health': {
    summary: 'Answers 200 while the database and the catalogue are ready',
    response: z.object({ status: z.literal('ok') }),
  },
} satisfies Api;
