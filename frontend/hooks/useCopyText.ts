import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../contexts/RuntimeContext';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { toasts } = useRuntime();
  const [copyText] = useAsyncAction(async (text: string) => {
    await setStringAsync(text);
    toasts.showToast({ message: t('common.copied') });
  });
  return copyText;
}
