import { useMemo } from 'react';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { useSetting } from './useSetting';

export function useFormatter(): Formatter {
  const [units] = useSetting('units');
  return useMemo(() => createFormatter(units), [units]);
}
