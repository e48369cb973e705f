import { ErrorBoundary } from 'react-error-boundary';

import { Button } from '@/components/ui';

import { MessagePage } from './MessagePage';

export function CrashBoundary({ onLeave, children }) {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <MessagePage
          icon="construct"
          title="Something went wrong"
          message="This screen couldn’t be shown. Your saved data is untouched."
        >
          <Button title="Try again" onPress={() => resetErrorBoundary()} />
          {onLeave && <Button title="Go back" variant="quiet" onPress={() => onLeave()} />}
        </MessagePage>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
