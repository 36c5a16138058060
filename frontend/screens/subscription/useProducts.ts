import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Asks the store for its products, and again when the connection changes. */
export function useProducts() {
  const { billing } = useRuntime().services;
  return useQuery({ queryKey: ['products', useIsOnline()], queryFn: () => billing.getProducts() });
}
