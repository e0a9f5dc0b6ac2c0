import { titleSchema } from '@homnay/contracts';
import { Sheet, Text } from '@homnay/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftView } from '../../readDraft';
import { ChipRow, ChoiceChips } from './ChoiceChips';
import type { EditorProps } from './editorProps';
import { TextForm } from './ValueForms';

/** Offers the values from the photo above the form in `children`. */
export function ValueSheet({
  choices,
  overlayProps,
  onEdit,
  header,
  children,
}: EditorProps<DraftView> & { header?: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...overlayProps} footer={children}>
      {header}
      {choices.length > 0 && (
        <>
          <Text tone="muted">{t('scan.review.fromPhoto')}</Text>
          <ChipRow>
            <ChoiceChips choices={choices} onSelect={onEdit} />
          </ChipRow>
        </>
      )}
    </Sheet>
  );
}

export function NameSheet(
  props: EditorProps<DraftView> & { name: 'merchant' | 'title'; value: string | null }
): ReactElement {
  const { name, onEdit, overlayProps, value } = props;
  return (
    <ValueSheet {...props}>
      <TextForm
        label={overlayProps.title}
        schema={titleSchema}
        value={value}
        onSubmit={text => onEdit({ [name]: text })}
      />
    </ValueSheet>
  );
}
