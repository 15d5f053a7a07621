import { useEffect, useEffectEvent, useRef } from 'react';
import { Modal } from 'react-native';

/**
 * react-native-modal without its animation, whose frames would update state
 * outside `act`.
 */
export default function InstantModal({
  isVisible,
  onModalShow,
  onModalHide,
  onDismiss,
  onBackButtonPress,
  ...modalProps
}) {
  const wasVisible = useRef(false);
  const notifyChange = useEffectEvent(() => {
    if (isVisible) {
      onModalShow?.();
    } else {
      onModalHide?.();
      onDismiss?.();
    }
  });

  useEffect(() => {
    if (isVisible !== wasVisible.current) {
      wasVisible.current = isVisible;
      notifyChange();
    }
  }, [isVisible]);

  return (
    <Modal
      {...modalProps}
      visible={isVisible}
      onRequestClose={onBackButtonPress}
    />
  );
}
