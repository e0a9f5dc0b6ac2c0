import { CREDIT_COSTS, LIMITS } from '@homnay/contracts';
import {
  Button,
  ConfirmDialog,
  Sheet,
  StatusLine,
  TextField,
  useDeferredAction,
} from '@homnay/design';
import { ScanLine } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../../components';
import { useAccount } from '../../../profile';
import { useIsOnline } from '../../../state';
import type { ScanBatch } from '../../batches';
import { PhotoGrid } from './PhotoGrid';

interface CaptureSheetProps {
  visible: boolean;
  closeLabel: string;
  batch: ScanBatch;
  maxCount: number;
  onChange: (batch: ScanBatch) => void;
  onClose: () => void;
  onSubmit: () => void;
}

export function CaptureSheet({
  batch,
  maxCount,
  onChange,
  onClose,
  onSubmit,
  ...sheetProps
}: CaptureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { credits } = useAccount();
  const isOnline = useIsOnline();
  const discardDialog = useDisclosure();
  const { closeThenRun, runPendingAction } = useDeferredAction(onClose);
  const { photos, caption } = batch;
  const creditCost = photos.length * CREDIT_COSTS.ocr;
  const needsDiscardPrompt = photos.length > 1 || caption !== '';

  function changePhotos(newPhotos: ScanBatch['photos']): void {
    if (newPhotos.length > 0) onChange({ ...batch, photos: newPhotos });
    else requestClose();
  }

  function requestClose(): void {
    if (needsDiscardPrompt) discardDialog.open();
    else onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('scan.capture.preview', { count: photos.length })}
      onClose={requestClose}
      onDismissed={runPendingAction}
      footer={
        <>
          {!isOnline && <StatusLine message={t('scan.capture.offline')} />}
          {creditCost > credits && (
            <StatusLine tone="warning" message={t('scan.capture.lowCredits', { count: credits })} />
          )}
          <Button
            icon={ScanLine}
            label={t('scan.capture.submit', { creditCost })}
            onPress={() => closeThenRun(onSubmit)}
          />
        </>
      }
    >
      <PhotoGrid photos={photos} maxCount={maxCount} onChange={changePhotos} />
      <TextField
        label={t('scan.capture.caption')}
        placeholder={t('scan.capture.captionExample')}
        maxLength={LIMITS.noteLength}
        enterKeyHint="done"
        value={caption}
        onChangeText={text => onChange({ ...batch, caption: text })}
      />
      <ConfirmDialog
        {...discardDialog.overlayProps}
        title={t('scan.capture.discardTitle')}
        confirmLabel={t('scan.discard')}
        destructive
        onConfirm={onClose}
      />
    </Sheet>
  );
}
