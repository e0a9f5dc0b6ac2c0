import type { Services } from '../native';
import { createRequiredContext } from './requiredContext';
import type { Session } from './session';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
