import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is mounted. Each `tag` holds a lock of its own. */
export function KeepAwake({ tag }: { tag: string }) {
  useKeepAwake(tag, { suppressDeactivateWarnings: true });
  return null;
}
