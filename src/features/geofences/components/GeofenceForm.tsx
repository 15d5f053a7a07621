import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { spacing } from '../../../theme';
import { useLocationAccessProblem } from '../../discovery/hooks/useLocationAccessProblem';
import { usePresence } from '../../discovery/hooks/usePresence';
import { useAddGeofence } from '../hooks/useAddGeofence';
import { useGeofences } from '../hooks/useGeofences';
import {
  isCenterFor,
  MAX_GEOFENCE_COUNT,
  suggestGeofenceName,
  validateGeofenceName,
} from '../lib/geofence';

/** Adds a geofence at the current position, or says why that is not possible. */
export function GeofenceForm() {
  const addGeofence = useAddGeofence();
  const { geofences } = useGeofences();
  const position = usePresence(state => state.position);
  const accessProblem = useLocationAccessProblem();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name: suggestGeofenceName(geofences) },
  });

  const submit = handleSubmit(async ({ name }) => {
    const message = await addGeofence(name.trim());
    if (message) {
      setError('root', { message });
    }
  });

  if (geofences.length >= MAX_GEOFENCE_COUNT) {
    return <Hint text="To add another place, remove one first." />;
  }
  if (accessProblem) {
    return (
      <Banner
        icon={LocateOff}
        title="Precise location needed"
        message="You add a place from where you stand."
        action={accessProblem.action}
      />
    );
  }
  if (
    position &&
    geofences.some(({ center }) => isCenterFor(center, position))
  ) {
    return <Hint text="Add your next place when you’re there." />;
  }
  return (
    <Card style={styles.card}>
      <Controller
        control={control}
        name="name"
        rules={{ validate: name => validateGeofenceName(name, geofences) }}
        render={({ field, fieldState }) => (
          <TextField
            label="Name where you are now"
            placeholder="Home, Work, Gym…"
            value={field.value}
            error={fieldState.error?.message}
            autoCapitalize="words"
            enterKeyHint="done"
            selectTextOnFocus
            onChangeText={field.onChange}
          />
        )}
      />
      <FieldError message={formState.errors.root?.message} />
      <Button
        label="Make this place private"
        icon={MapPinPlus}
        size="md"
        isLoading={formState.isSubmitting}
        onPress={() => submit()}
      />
    </Card>
  );
}

function Hint({ text }: { text: string }) {
  return (
    <Text variant="footnote" color="textSecondary" style={styles.hint}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  hint: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
});
