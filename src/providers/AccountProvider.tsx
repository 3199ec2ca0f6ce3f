import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { AccountScopeContext } from '@/api/accountScope';
import { useAccountScopeStore } from '@/api/accountScopeStore';
import { useServerConnection } from '@/hooks/common/useServerConnection';

/** Renders `children` only while a member's scope is open, and remounts them for another member. */
export function AccountProvider({ children }: { children: ReactNode }): ReactElement | null {
  const scope = useAccountScopeStore((state) => state.scope);
  useServerConnection(scope);

  if (!scope) return null;
  return (
    <AccountScopeContext key={scope.account.userId} value={scope}>
      <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
    </AccountScopeContext>
  );
}
