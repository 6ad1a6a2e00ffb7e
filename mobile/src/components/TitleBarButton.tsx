import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

/** The window width, divided by the font scale, that fits a title and a labeled button. */
const MIN_LABELED_WIDTH = 300;

interface TitleBarButtonProps extends Omit<ButtonProps, 'size'> {
  /** Replaces the label when enlarged text leaves no room for it. */
  compactIcon: IconName;
}

export function TitleBarButton({ compactIcon, ...buttonProps }: TitleBarButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_LABELED_WIDTH) return <Button size="small" {...buttonProps} />;
  const { label, accessibilityLabel = label, onPress } = buttonProps;
  return (
    <IconButton
      icon={compactIcon}
      tone="brand"
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    />
  );
}
