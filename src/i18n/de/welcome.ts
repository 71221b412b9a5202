import type { welcome as english } from '../en/welcome';

export const welcome: typeof english = {
  headline: 'Aufträge und Stunden, ohne Zettelwirtschaft.',
  description:
    'Craftslip arbeitet offline und braucht kein Konto. Ihre Daten bleiben auf diesem Handy.',
  roleQuestion: 'Wofür nutzen Sie die App?',
  roles: { office: 'Aufträge und Stunden führen', employee: 'Meine Zeit vor Ort erfassen' },
  name: 'Ihr Name',
  start: 'Loslegen',
};
