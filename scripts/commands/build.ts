export { buildWeb as default } from '../web/buildWeb';
