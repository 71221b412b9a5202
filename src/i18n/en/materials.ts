export const materials = {
  title: 'Materials',
  add: 'Add material',
  edit: 'Edit material',
  delete: 'Delete {{name}}',
  name: 'Material',
  namePlaceholder: 'Copper pipe 15 mm',
  quantity: 'Quantity',
  unit: 'Unit',
  units: { piece: 'pcs', metre: 'm', squareMetre: 'm²', kilogram: 'kg', litre: 'l', pack: 'pack' },
};
