import type { ReactNode } from 'react';
import type { HoursTotals } from '../../domain/hours/hoursTotals';
import { getTranslator } from '../../i18n/translator';
import type { Language } from '../../types/profile';
import type { Material } from '../../types/timeEntry';
import { MaterialRow } from '../entries/MaterialRow';
import { SectionHeader } from '../ui/SectionHeader';
import type { HoursSection } from './HoursList';
import { SubtotalRow } from './SubtotalRow';
import type { HoursSelection } from './useHoursSelection';

/** Pressing an employee or an order narrows the filter to it. */
export function listTotalSections(
  totals: HoursTotals,
  language: Language,
  changeSelection: HoursSelection['changeSelection'],
): HoursSection[] {
  const t = getTranslator(language);

  function createSection<Item>(
    key: Exclude<keyof HoursTotals, 'total'>,
    items: readonly Item[],
    renderItem: (item: Item) => ReactNode,
  ): HoursSection {
    return {
      key,
      data: items,
      renderHeader: () => <SectionHeader title={t(`hours.totals.${key}`)} />,
      renderRow: index => items[index] && renderItem(items[index]),
    };
  }

  function renderMaterial(material: Material) {
    return <MaterialRow material={material} />;
  }

  return [
    createSection('operations', totals.operations, operation => (
      <SubtotalRow title={operation.name} subtotal={operation} />
    )),
    createSection('employees', totals.employees, employee => (
      <SubtotalRow
        title={employee.name}
        subtotal={employee}
        onPress={() => changeSelection({ employeeName: employee.name })}
      />
    )),
    createSection('orders', totals.orders, ({ order, ...subtotal }) => (
      <SubtotalRow
        title={order.title}
        detail={`${order.number} · ${order.customerName}`}
        subtotal={subtotal}
        onPress={() => changeSelection({ orderId: order.id })}
      />
    )),
    createSection('materials', totals.materials, renderMaterial),
    createSection('uninvoicedMaterials', totals.uninvoicedMaterials, renderMaterial),
  ].filter(section => section.data.length > 0);
}
