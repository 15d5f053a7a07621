import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DialogProvider } from '../components/DialogProvider';
import { ToastProvider } from '../components/ToastProvider';
import { AccountContext } from '../context/AccountContext';
import { RuntimeContext } from '../context/RuntimeContext';
import type { Runtime } from '../session/runtime';
import { storedAppearance } from '../storage/deviceValues';
import { ThemeProvider } from '../theme';

interface ProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function Providers({ runtime, children }: ProvidersProps) {
  const { account } = useStore(runtime.session.store);
  const appearance = useStore(
    runtime.deviceStorage.open(storedAppearance).store,
  );
  const [signedOutQueryClient] = useState(
    () =>
      new QueryClient({
        // A finished sign-in mutation holds the password, so none is kept.
        defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } },
      }),
  );
  return (
    <RuntimeContext value={runtime}>
      <ThemeProvider preference={appearance}>
        {/* The key drops all component state when the account changes. */}
        <AccountContext key={account?.id} value={account}>
          <QueryClientProvider
            client={account?.queryClient ?? signedOutQueryClient}
          >
            <ToastProvider>
              <DialogProvider>{children}</DialogProvider>
            </ToastProvider>
          </QueryClientProvider>
        </AccountContext>
      </ThemeProvider>
    </RuntimeContext>
  );
}
