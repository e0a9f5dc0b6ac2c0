import { Screen, type ScreenProps } from '@homnay/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** A screen with a Back button. */
export function StackScreen(props: Omit<ScreenProps, 'back' | 'variant'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen {...props} back={{ label: t('common.back'), onPress: () => navigation.goBack() }} />
  );
}
