import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { StoredImage } from '@/components/ui/StoredImage';
import { Text } from '@/components/ui/Text';
import type { Job, JobPhoto } from '@/domain/schemas/job';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { PHOTO_STAGE_LABELS } from './photo-stages';

const THUMBNAIL_STYLE = { width: 72, height: 72, borderRadius: 12 };

interface PhotoStripProps {
  job: Job;
  stage: JobPhoto['stage'];
  onAdd: () => void;
}

/** The thumbnails of one stage, followed by a tile that adds one. */
export function PhotoStrip({ job, stage, onAdd }: PhotoStripProps) {
  const navigation = useAppNavigation();
  const label = PHOTO_STAGE_LABELS[stage];
  const photos = job.photos.filter((photo) => photo.stage === stage);

  function openViewer(photo: JobPhoto) {
    navigation.navigate('JobPhotos', { jobId: job.id, initialIndex: job.photos.indexOf(photo) });
  }

  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <Pressable
            key={photo.imageUri}
            role="button"
            aria-label={`${label} photo ${index + 1}`}
            onPress={() => openViewer(photo)}
            className="active:opacity-70"
          >
            <StoredImage
              imageName={photo.imageUri}
              accessibilityLabel={label}
              style={THUMBNAIL_STYLE}
            />
          </Pressable>
        ))}
        <Pressable
          role="button"
          aria-label={`Add ${stage} photo`}
          onPress={onAdd}
          className="min-h-[72px] min-w-[72px] grow items-center justify-center gap-1 rounded-xl border border-dashed border-brand px-2 active:opacity-60"
        >
          <Icon name="camera" color="link" />
          <Text variant="badge" color="link">
            Add
          </Text>
        </Pressable>
      </View>
    </View>
  );
}
