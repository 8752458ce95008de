import { Card } from '../components/card';
import { ErrorState } from '../components/query-view';

export function CrashScreen({ error, reset }: { error: Error; reset: () => void }) {
  return (
    <Card>
      <ErrorState error={error} onRetry={reset} />
    </Card>
  );
}
