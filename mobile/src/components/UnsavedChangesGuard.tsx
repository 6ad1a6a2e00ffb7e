import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../context/ConfirmationContext';

/** While `isActive`, asks before any navigation action that removes the screen. */
export function UnsavedChangesGuard({ isActive }: { isActive: boolean }): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(isActive, ({ data }) => {
    requestConfirmation({
      icon: 'edit-3',
      title: t('profile.discard.title'),
      message: t('profile.discard.message'),
      confirmLabel: t('profile.discard.confirm'),
      cancelLabel: t('profile.discard.cancel'),
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  return null;
}
