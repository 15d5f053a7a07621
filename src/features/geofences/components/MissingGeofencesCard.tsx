import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { useService } from '../../../context/AccountContext';
import { spacing } from '../../../theme';
import { createGeofenceStore } from '../lib/GeofenceStore';

/** For an account whose geofences exist only on another device. */
export function MissingGeofencesCard() {
  const geofenceStore = useService(createGeofenceStore);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => geofenceStore.setUsesGeofences(false),
  });
  return (
    <Card style={styles.card}>
      <Text role="heading" weight="bold" color="warning">
        Your private places aren’t on this phone
      </Text>
      <Text variant="footnote" color="textSecondary">
        They never leave the phone you added them on, so we’re keeping you off
        the map. Add each one again when you’re there, or carry on without them
        and show up everywhere while you’re visible, even at home.
      </Text>
      <Button
        label="Carry on without them"
        variant="secondary"
        size="sm"
        isLoading={isPending}
        onPress={() => mutate()}
      />
      <FieldError message={error && getErrorMessage(error)} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
