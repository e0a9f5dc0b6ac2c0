import { Column, Icon, radii, Row, Text, Touchable, useTheme } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FieldBinding } from '../../../forms';
import { CATEGORY_ICONS } from '../categoryIcons';

const ICON_NAMES = Object.keys(CATEGORY_ICONS) as (keyof typeof CATEGORY_ICONS)[];

export function IconPicker({ value, onChange }: FieldBinding<string>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      <Text aria-hidden tone="muted">
        {t('finance.categories.icon')}
      </Text>
      <Row role="radiogroup" aria-label={t('finance.categories.icon')} gap="sm" wrap>
        {ICON_NAMES.map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === value}
            aria-label={t(`finance.categoryNames.${name}`)}
            onPress={() => onChange(name)}
            style={[
              styles.tile,
              { backgroundColor: name === value ? colors.accent : colors.raised },
            ]}
          >
            <Icon icon={CATEGORY_ICONS[name]} tone={name === value ? 'onAccent' : 'accent'} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderRadius: radii.control, justifyContent: 'center' },
});
