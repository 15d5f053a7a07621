import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMe } from '../../context/AccountContext';
import { usePermissionStatus } from '../../context/RuntimeContext';
import { usePermissionPrompt } from '../../context/usePermissionPrompt';
import { SelfieReview } from '../../features/verification/components/SelfieReview';
import { VerificationOverview } from '../../features/verification/components/VerificationOverview';
import { useRequestVerification } from '../../features/verification/hooks/useRequestVerification';
import { useSelfie } from '../../features/verification/hooks/useSelfie';
import { canRequestVerification } from '../../features/verification/lib/verificationRules';
import type { LocalImage } from '../../gateways';
import type { MainScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function VerificationScreen({
  navigation,
}: MainScreenProps<'Verification'>) {
  const { verificationStatus } = useMe();
  const { selfie, takeSelfie, removeSelfie } = useSelfie();
  const header = <ScreenHeader title="Verification" />;

  if (selfie) {
    return (
      <Screen
        header={header}
        footer={
          <SendActions key={selfie.uri} selfie={selfie} onRetake={takeSelfie} />
        }
      >
        <SelfieReview selfie={selfie} onRemove={removeSelfie} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        canRequestVerification(verificationStatus) ? (
          <CameraActions onTakeSelfie={takeSelfie} />
        ) : (
          <Button
            label="Done"
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        )
      }
    >
      <VerificationOverview />
    </Screen>
  );
}

function CameraActions({ onTakeSelfie }: { onTakeSelfie(): void }) {
  const status = usePermissionStatus('camera');
  const prompt = usePermissionPrompt('camera', 'Allow the camera');

  if (status === 'unavailable') {
    return (
      <Banner
        icon={CameraOff}
        title="No camera on this device"
        message="Sign in on a phone with a camera to send a selfie."
      />
    );
  }
  if (status === 'blocked') {
    return (
      <>
        <Banner
          icon={CameraOff}
          title="Camera access is off"
          message="Allow it in your phone’s settings to take the selfie."
        />
        <Button {...prompt} />
      </>
    );
  }
  return <Button label="Take a selfie" icon={Camera} onPress={onTakeSelfie} />;
}

interface SendActionsProps {
  selfie: LocalImage;
  onRetake(): void;
}

function SendActions({ selfie, onRetake }: SendActionsProps) {
  const { mutate: sendSelfie, isPending, error } = useRequestVerification();
  return (
    <>
      <FieldError message={error && getErrorMessage(error)} />
      <View style={styles.buttons}>
        <Button
          label="Retake"
          variant="secondary"
          disabled={isPending}
          onPress={onRetake}
          style={styles.button}
        />
        <Button
          label="Send selfie"
          isLoading={isPending}
          onPress={() => sendSelfie(selfie)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
