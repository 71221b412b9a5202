import { formatQuantity } from '../../documents/hoursText';
import { useLocale } from '../../hooks/useLocale';
import type { Material } from '../../types/timeEntry';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface MaterialRowProps extends Omit<ListRowProps, 'title' | 'value'> {
  material: Material;
}

export function MaterialRow({ material, ...rowProps }: MaterialRowProps) {
  const { language } = useLocale();
  return <ListRow {...rowProps} title={material.name} value={formatQuantity(material, language)} />;
}
