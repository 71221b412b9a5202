import type { materials as english } from '../en/materials';

export const materials: typeof english = {
  title: 'Material',
  add: 'Material hinzufügen',
  edit: 'Material bearbeiten',
  delete: '{{name}} löschen',
  name: 'Bezeichnung',
  namePlaceholder: 'Kupferrohr 15 mm',
  quantity: 'Menge',
  unit: 'Einheit',
  units: { piece: 'Stk.', metre: 'm', squareMetre: 'm²', kilogram: 'kg', litre: 'l', pack: 'Pck.' },
};
