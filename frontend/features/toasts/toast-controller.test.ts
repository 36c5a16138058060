import { expect, it, vi } from 'vitest';
import { createToastController } from './toast-controller';

it('expires a toast that another one replaces', () => {
  const toasts = createToastController();
  const onExpire = vi.fn();
  toasts.showToast({ message: 'Deleted', onExpire });

  toasts.showToast({ message: 'Copied' });

  expect(onExpire).toHaveBeenCalledOnce();
});

it('does not expire a toast whose action has run', async () => {
  const toasts = createToastController();
  const onExpire = vi.fn();
  toasts.showToast({ message: 'Deleted', action: { label: 'Undo', onPress() {} }, onExpire });

  await toasts.runToastAction();
  await toasts.expireToast();

  expect(onExpire).not.toHaveBeenCalled();
});
