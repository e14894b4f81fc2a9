import { useState } from 'react';

import { PHOTO_STAGE_LABELS, PHOTO_STAGES } from '@/components/jobs/photos/photo-stages';
import { PhotoPager } from '@/components/jobs/photos/PhotoPager';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { removeJobPhoto, saveJobPhoto } from '@/domain/jobs/job-photos';
import type { JobPhoto } from '@/domain/schemas/job';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useFeedback } from '@/hooks/useFeedback';
import { useRecord } from '@/hooks/useRecord';

const STAGE_OPTIONS = PHOTO_STAGES.map((value) => ({ value, label: PHOTO_STAGE_LABELS[value] }));

export function JobPhotosScreen({ route }: StackScreenProps<'JobPhotos'>) {
  const { jobId, initialIndex } = route.params;
  const navigation = useAppNavigation();
  const commit = useCommit();
  const { runAction } = useFeedback();
  const job = useRecord('jobs', jobId);
  // A snapshot keeps the pages in order while a stage changes, and while the screen closes.
  const [initialPhotos] = useState(job?.photos ?? []);
  const [index, setIndex] = useState(initialIndex);
  const photos = initialPhotos.map(
    (photo) => job?.photos.find(({ imageUri }) => imageUri === photo.imageUri) ?? photo,
  );
  const currentPhoto = photos[index];
  if (!currentPhoto) return <MissingRecordScreen recordName="Photo" />;

  const savePhoto = (photo: JobPhoto) => commit(saveJobPhoto, { jobId, photo });

  async function deletePhoto(photo: JobPhoto) {
    const isDeleted = await runAction(
      () => commit(removeJobPhoto, { jobId, imageUri: photo.imageUri }),
      { successMessage: 'Photo deleted', onUndo: () => savePhoto(photo) },
    );
    if (isDeleted) navigation.goBack();
  }

  return (
    <Screen
      title={`Photo ${index + 1} of ${photos.length}`}
      headerActions={
        <IconButton
          icon="trash-2"
          color="danger"
          accessibilityLabel="Delete photo"
          onPress={() => deletePhoto(currentPhoto)}
        />
      }
      footer={
        <SegmentedControl
          options={STAGE_OPTIONS}
          value={currentPhoto.stage}
          onChange={(stage) => runAction(() => savePhoto({ ...currentPhoto, stage }))}
        />
      }
    >
      <PhotoPager photos={photos} index={index} onIndexChange={setIndex} />
    </Screen>
  );
}
