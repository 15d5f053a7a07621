import { useToasts } from '../../../components/ToastProvider';
import { useGateways } from '../../../context/RuntimeContext';

export function useCopyText(): (text: string) => void {
  const { clipboard } = useGateways();
  const toasts = useToasts();
  return function copyText(text) {
    clipboard.copyText(text);
    toasts.showSuccess('Copied');
  };
}
