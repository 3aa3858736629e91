import { ClientFormScreen } from './ClientFormScreen.tsx';
import { ClientScreen } from './ClientScreen.tsx';
import { ClientsScreen } from './ClientsScreen.tsx';

export const clientScreens = { Clients: ClientsScreen, Client: ClientScreen, ClientForm: ClientFormScreen };
