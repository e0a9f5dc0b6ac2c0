import { LIMITS } from '@homnay/contracts';
import { Button, Card, Row, StatusLine, Text } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanFailure } from '../../../database';
import { retryScan, type Scan } from '../../scans';
import { useScanCapture } from '../capture';
import { DiscardButton } from '../card';
import { useScanCommands } from '../useScanCommands';

/** Sending the same photo again cannot change these. */
const IMAGE_REASONS: ScanFailure['reason'][] = ['corrupt', 'noText', 'tooLarge', 'unsupported'];

const IMAGE_LIMITS = {
  megabytes: LIMITS.imageBytes / 2 ** 20,
  megapixels: LIMITS.imagePixels / 1e6,
};

interface FailureCardProps {
  scan: Scan;
  failure: ScanFailure;
}

export function FailureCard({
  scan,
  failure: { reason, defects },
}: FailureCardProps): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useScanCommands(scan);
  const retake = useScanCapture(scan);
  return (
    <Card gap="md">
      <Text role="alert">{t(`scan.failures.${reason}`, IMAGE_LIMITS)}</Text>
      {defects.map(defect => (
        <StatusLine key={defect} tone="warning" message={t(`scan.defects.${defect}`)} />
      ))}
      <Row gap="sm" align="stretch">
        <DiscardButton scan={scan} />
        {IMAGE_REASONS.includes(reason) ? (
          <Button label={t('scan.retake')} flex={1} onPress={retake.open} />
        ) : (
          <Button label={t('common.tryAgain')} flex={1} onPress={() => runCommand(retryScan)} />
        )}
      </Row>
      {retake.sheet}
    </Card>
  );
}
