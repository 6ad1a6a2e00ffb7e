import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormTextField } from '../../components/FormTextField';
import type { ProfileFormValues } from '../../domain/profileForm';
import { SPACING } from '../../theme/metrics';
import type { ProfileForm } from './useProfileForms';

/** The two fields share a line only when both get these widths. */
const MIN_VEHICLE_WIDTH = 180;
const MIN_PLATE_WIDTH = 120;

interface IdentityFieldsProps {
  form: ProfileForm;
  /** The field that the plate's return key focuses. */
  nextFieldName: keyof ProfileFormValues;
}

export function IdentityFields({ form, nextFieldName }: IdentityFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const sharedProps = {
    control: form.control,
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <>
      <FormTextField
        {...sharedProps}
        name="driverName"
        label={t('profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => form.setFocus('vehicleDesc')}
      />
      <View style={styles.vehicleFields}>
        <FormTextField
          {...sharedProps}
          name="vehicleDesc"
          label={t('profile.vehicle')}
          placeholder={t('profile.vehiclePlaceholder')}
          autoCapitalize="words"
          autoComplete="off"
          onSubmitEditing={() => form.setFocus('plate')}
          style={[styles.vehicleField, { flexBasis: MIN_VEHICLE_WIDTH * fontScale }]}
        />
        <FormTextField
          {...sharedProps}
          name="plate"
          label={t('profile.plate')}
          autoCapitalize="characters"
          autoComplete="off"
          onSubmitEditing={() => form.setFocus(nextFieldName)}
          style={[styles.vehicleField, { flexBasis: MIN_PLATE_WIDTH * fontScale }]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  vehicleFields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  vehicleField: { flexGrow: 1, flexShrink: 1 },
});
