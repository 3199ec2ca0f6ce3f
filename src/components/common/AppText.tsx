import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

const variantClassNames = {
  display: 'font-bold text-display',
  title: 'font-bold text-title',
  figure: 'font-bold text-figure',
  heading: 'font-bold text-heading',
  body: 'font-regular text-body',
  bodyStrong: 'font-bold text-body',
  secondary: 'font-regular text-secondary',
  label: 'font-semibold text-label',
  caption: 'font-regular text-caption',
  badge: 'font-bold text-badge',
};

const colorClassNames = {
  text: 'text-text',
  'text-muted': 'text-text-muted',
  accent: 'text-accent',
  'on-primary': 'text-on-primary',
  'on-tint': 'text-on-tint',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  'on-inverse': 'text-on-inverse',
  'inverse-accent': 'text-inverse-accent',
  'on-media': 'text-on-media',
};

export type TextVariant = keyof typeof variantClassNames;
export type TextColor = keyof typeof colorClassNames;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `text-muted` for the secondary and caption variants, otherwise to `text`. */
  color?: TextColor;
}

export function AppText({
  variant = 'body',
  color,
  className,
  ...textProps
}: AppTextProps): ReactElement {
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'text-muted' : 'text';
  return (
    <Text
      className={mergeClassNames(
        variantClassNames[variant],
        colorClassNames[color ?? defaultColor],
        className,
      )}
      {...textProps}
    />
  );
}
