import { createContext, type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const PAGE_SIZE = 20;

/** The number of rows that a `PagedRows` shows at first. */
export const InitialRowCountContext = createContext(PAGE_SIZE);

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** The element needs a `key`. */
  renderRow(item: Item): ReactElement;
}

/** Mounts further rows only on request, because a file can hold thousands of entries. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(useContext(InitialRowCountContext));
  const hiddenCount = items.length - rowCount;

  return (
    <RowGroup>
      {items.slice(0, rowCount).map(renderRow)}
      {hiddenCount > 0 && (
        <ListRow
          title={t('scan.showMore', { count: hiddenCount })}
          titleColor="primary"
          hasChevron={false}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
