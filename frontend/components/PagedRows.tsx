import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../i18n/formatter';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const FIRST_PAGE_ROW_COUNT = 12;
const PAGE_ROW_COUNT = 100;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Returns a list row with a key. */
  renderRow(item: Item, index: number): ReactNode;
}

/** Rows for an `InsetList` whose items can be too many to render at once. The last row reveals more. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(FIRST_PAGE_ROW_COUNT);
  return (
    <>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <ListRow
          title={t('common.expandPanel')}
          value={formatNumber(items.length - rowCount)}
          accessory={<Icon name="chevron-down" size={18} tone="neutral" />}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
