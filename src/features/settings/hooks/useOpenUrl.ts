import { useToasts } from '../../../components/ToastProvider';
import { useGateways } from '../../../context/RuntimeContext';

/** Opens `url`. When no app handles it, copies `address` and says so. */
export function useOpenUrl(): (url: string, address?: string) => Promise<void> {
  const { clipboard, links } = useGateways();
  const toasts = useToasts();

  return async function openUrl(url, address = url) {
    if (!(await links.openUrl(url))) {
      clipboard.copyText(address);
      toasts.showSuccess(`No app opens this, so we copied ${address}`);
    }
  };
}
