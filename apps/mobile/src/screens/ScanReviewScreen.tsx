import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function ScanReviewScreen(): ReactElement {
  return <Screen title="ScanReview" />;
}
