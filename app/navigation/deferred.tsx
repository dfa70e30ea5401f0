import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Page } from '@/components/Page';
import { ErrorView } from '@/components/state/ProblemView';

function Failed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Page>
      <ErrorView error={error} onRetry={resetErrorBoundary} />
    </Page>
  );
}

export type Deferred<Props> = ComponentType<Props> & { preload: () => Promise<unknown> };

/**
 * A screen whose code is fetched on first use, with Retry if that or its drawing fails. `React.lazy` would
 * remember a failed download for good, and Suspense holds each first visit back by 300 ms.
 */
export function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): Deferred<Props> {
  let loaded: { default: ComponentType<Props> } | undefined;
  const preload = async (): Promise<typeof loaded> => (loaded ??= await load());

  function Content(props: Props): ReactNode {
    const [screen, setScreen] = useState(loaded);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => void preload().then(setScreen, showBoundary), [showBoundary]);
    return screen ? <screen.default {...props} /> : <Page>{null}</Page>;
  }

  function Guarded(props: Props): ReactNode {
    return (
      <ErrorBoundary FallbackComponent={Failed}>
        <Content {...props} />
      </ErrorBoundary>
    );
  }
  return Object.assign(Guarded, { preload });
}
