import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAccount } from '../../../context/AccountContext';
import {
  QuestionScreen,
  type QuestionScreenProps,
} from '../../auth/components/QuestionScreen';
import {
  SETUP_STEPS,
  updateSetupDraft,
  type SetupStep,
} from '../lib/setupDraft';
import { SetupProgress } from './SetupProgress';

interface SetupScreenProps extends Omit<QuestionScreenProps, 'header'> {
  step: SetupStep;
  /** What Back does on the first step. */
  onLeave?(): void;
}

/** One step of setup. A restart resumes at the step that was last in focus. */
export function SetupScreen({ step, onLeave, ...props }: SetupScreenProps) {
  const account = useAccount();
  const navigation = useNavigation();
  const stepIndex = SETUP_STEPS.indexOf(step);

  const showPreviousStep = useCallback(() => {
    if (stepIndex > 0) {
      navigation.dispatch(StackActions.popTo(SETUP_STEPS[stepIndex - 1]));
    }
    return stepIndex > 0;
  }, [navigation, stepIndex]);

  useFocusEffect(
    useCallback(() => {
      updateSetupDraft(account, { step });
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        showPreviousStep,
      );
      return () => subscription.remove();
    }, [account, step, showPreviousStep]),
  );

  return (
    <QuestionScreen
      header={
        <ScreenHeader onBack={onLeave ?? showPreviousStep}>
          <SetupProgress stepIndex={stepIndex} />
        </ScreenHeader>
      }
      {...props}
    />
  );
}
