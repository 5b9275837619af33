import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

export const SheetModal = (
  props: Pick<ModalProps, 'aria-label' | 'children'> & { onRequestClose: () => void },
): ReactElement => <Modal transparent animationType="fade" {...props} />;
