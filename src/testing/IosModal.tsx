import { createElement, useEffect, useRef } from 'react';
import type { ModalProps } from 'react-native';

/** Spy on `dismiss` to decide when the native dismissal completes. */
export const nativePresenter = {
  dismiss: (onComplete: () => void) => onComplete(),
};

/** Replaces the Jest preset's Modal, which never calls `onDismiss` as iOS does. */
export function IosModal(props: ModalProps) {
  const isHidden = props.visible === false;
  const latestProps = useRef(props);
  latestProps.current = props;

  useEffect(() => {
    if (isHidden) {
      nativePresenter.dismiss(() => latestProps.current.onDismiss?.());
    }
  }, [isHidden]);

  return isHidden ? null : createElement('Modal', props);
}
