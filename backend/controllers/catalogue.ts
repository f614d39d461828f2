import type { catalogueApi } from '@gym/domain/contracts/catalogue';
import type { Program } from '@gym/domain/contracts/programs';
import type { Handler } from '../middleware/handler';
import { Enrolment } from '../models/Enrolment';
import { ProgramDay } from '../models/ProgramDay';
import { findPage } from '../models/resources';
import { findProgram } from '../services/catalogue';
import { catalogueSince, programPage } from '../services/catalogueAnswers';
import { found, notFound } from '../utils/apiError';
import { prepareJson } from '../utils/preparedJson';

type Api = typeof catalogueApi;

/** An unpublished program stays open to its creator and to whoever has followed it. */
async function visibleProgram(id: string, userId: string): Promise<Program> {
  const program = found(await findProgram(id), 'Program');
  if (program.published || program.creatorId === userId) return program;
  if (await Enrolment.exists({ userId, programId: id })) return program;
  throw notFound('Program');
}

export const showCatalogue: Handler<Api, 'GET /catalogue'> = ({ query }) =>
  catalogueSince(query.have);

export const listPrograms: Handler<Api, 'GET /programs'> = ({ query }) => programPage(query);

export const showProgram: Handler<Api, 'GET /programs/:id'> = ({ params, user }) =>
  visibleProgram(params.id, user.id);

export const listDays: Handler<Api, 'GET /programs/:id/days'> = async ({ params, query, user }) => {
  const { id: programId } = await visibleProgram(params.id, user.id);
  return prepareJson(await findPage(ProgramDay, { programId }, { week: 1, day: 1 }, query));
};
