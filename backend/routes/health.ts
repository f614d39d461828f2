import { healthApi } from '@gym/domain/contracts/health';
import { showHealth } from '../controllers/health';
import { anyone } from '../middleware/guards';
import { routeTable } from './routeTable';

export const healthRoutes = routeTable(healthApi, { 'GET /health': [anyone, showHealth] });
