import { type ReactElement, useCallback, useEffect, useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface RemoteImageProps {
  uri: string | null | undefined;
  /** Omit it for an image that adjacent text already describes. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  placeholderIcon?: IconName;
  placeholderMessage?: string;
  /** A change loads a failed image again. */
  retryKey?: unknown;
  style?: StyleProp<ViewStyle>;
}

export function RemoteImage({
  uri,
  label,
  resizeMode = 'cover',
  placeholderIcon = 'image-off-outline',
  placeholderMessage,
  retryKey,
  style,
}: RemoteImageProps): ReactElement {
  const styles = useStyles();
  // Storing the URI keeps a failure from carrying over to a recycled list cell.
  const [failedUri, setFailedUri] = useState<RemoteImageProps['uri']>();
  const handleError = useCallback(() => setFailedUri(uri), [uri]);

  useEffect(() => setFailedUri(undefined), [retryKey]);

  return (
    <View style={[styles.frame, style]}>
      {uri && uri !== failedUri ? (
        <Image
          key={uri}
          source={{ uri }}
          accessible={label !== undefined}
          aria-label={label}
          resizeMode={resizeMode}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon name={placeholderIcon} size={32} tone="muted" />
          {placeholderMessage ? (
            <Text variant="small" tone="muted" align="center">
              {placeholderMessage}
            </Text>
          ) : null}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.muted,
  },
}));
