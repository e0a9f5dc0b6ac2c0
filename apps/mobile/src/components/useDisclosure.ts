import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export interface Disclosure {
  open: () => void;
  /** Spread these on a `Sheet`, an `OptionSheet` or a `ConfirmDialog`. */
  overlayProps: { visible: boolean; closeLabel: string; cancelLabel: string; onClose: () => void };
}

/** Holds the open state of an overlay. */
export function useDisclosure(): Disclosure {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(false);
  return {
    open: () => setVisible(true),
    overlayProps: {
      visible,
      closeLabel: t('common.close'),
      cancelLabel: t('common.cancel'),
      onClose: () => setVisible(false),
    },
  };
}
