import { Platform } from 'react-native';

const { default: Modal } = jest.requireActual('react-native-modal');

/** Adds the event that iOS sends after it has dismissed a modal, which React Native's mock omits. */
export default function ModalWithDismissEvent(props) {
  function handleModalHide() {
    props.onModalHide?.();
    if (Platform.OS === 'ios') props.onDismiss?.();
  }

  return <Modal {...props} onModalHide={handleModalHide} />;
}
