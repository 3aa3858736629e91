import * as endpoints from '@studio/domain/people/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { resetPassword, setLoginActive, updateLogin } from './changeLogin.ts';
import { createLogin } from './createLogin.ts';
import { getLogin, listLogins, listStaff } from './readPeople.ts';

export const people: Feature = {
  routes: [
    route(endpoints.listStaff, listStaff),
    route(endpoints.listLogins, listLogins),
    route(endpoints.getLogin, getLogin),
    writeRoute(endpoints.createLogin, createLogin),
    writeRoute(endpoints.updateLogin, updateLogin),
    writeRoute(endpoints.resetPassword, resetPassword),
    writeRoute(endpoints.setLoginActive, setLoginActive),
  ],
};
