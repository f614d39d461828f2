import { catalogueApi } from '@gym/domain/contracts/catalogue';
import { exerciseApi } from '@gym/domain/contracts/exercises';
import { listDays, listPrograms, showCatalogue, showProgram } from '../controllers/catalogue';
import { listExercises } from '../controllers/exercises';
import { signedIn } from '../middleware/guards';
import { routeTable } from './routeTable';

export const catalogueRoutes = routeTable(
  { ...catalogueApi, ...exerciseApi },
  {
    'GET /catalogue': [signedIn, showCatalogue],
    'GET /programs': [signedIn, listPrograms],
    'GET /programs/:id': [signedIn, showProgram],
    'GET /programs/:id/days': [signedIn, listDays],
    'GET /exercises': [signedIn, listExercises],
  },
);
