import { Image, type ImageStyle } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '@/context/services-context';

import { Icon } from './Icon';

interface StoredImageProps {
  /** The name of a file in the images directory. */
  imageName: string;
  accessibilityLabel: string;
  style: ImageStyle;
  contentFit?: 'cover' | 'contain';
}

/** Shows a stored image, or a placeholder when its file is missing. */
export function StoredImage({
  imageName,
  accessibilityLabel,
  style,
  contentFit = 'cover',
}: StoredImageProps) {
  const { files } = useServices();
  const [missingImageName, setMissingImageName] = useState<string | null>(null);

  if (missingImageName === imageName) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${accessibilityLabel}, missing`}
        className="items-center justify-center bg-track"
        style={style}
      >
        <Icon name="image" color="muted" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri: files.images.getFileUri(imageName) }}
      accessibilityLabel={accessibilityLabel}
      recyclingKey={imageName}
      cachePolicy="memory"
      contentFit={contentFit}
      style={style}
      onError={() => setMissingImageName(imageName)}
    />
  );
}
