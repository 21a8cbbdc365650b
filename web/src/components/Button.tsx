import type { ComponentProps } from 'react';

import styles from './Button.module.css';
import { Icon } from './Icon';

interface Appearance {
  variant?: 'primary' | 'secondary' | 'pill' | 'text' | 'onGradient';
  icon?: string;
}

export function Button({
  variant = 'primary',
  icon,
  children,
  ...buttonProps
}: Appearance & ComponentProps<'button'>) {
  return (
    <button type="button" className={styles[variant]} {...buttonProps}>
      {icon && <Icon source={icon} />}
      {children}
    </button>
  );
}

export function LinkButton({
  variant = 'secondary',
  icon,
  children,
  ...anchorProps
}: Appearance & ComponentProps<'a'>) {
  return (
    <a className={styles[variant]} {...anchorProps}>
      {icon && <Icon source={icon} />}
      {children}
    </a>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: string;
  label: string;
}

export function IconButton({ icon, label, ...buttonProps }: IconButtonProps) {
  return (
    <button type="button" aria-label={label} className={styles.iconOnly} {...buttonProps}>
      <Icon source={icon} size={22} />
    </button>
  );
}
