import type { ImageDefect } from '@homnay/contracts';
import { Banner } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Scan } from '../../scans';
import { useScanCapture } from '../capture';

interface DefectBannerProps {
  scan: Scan;
  defects: ImageDefect[];
}

export function DefectBanner({ scan, defects }: DefectBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const retake = useScanCapture(scan);
  if (defects.length === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        message={defects.map(defect => t(`scan.defects.${defect}`)).join(' ')}
        action={{ label: t('scan.retake'), onPress: retake.open }}
      />
      {retake.sheet}
    </>
  );
}
