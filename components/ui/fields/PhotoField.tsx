import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../Button';
import { Columns } from '../Columns';
import { StoredImage } from '../StoredImage';
import { usePhotoPicker } from '../usePhotoPicker';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

/** The form value is the name of a stored image, or null. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  ...frameProps
}: FieldProps<Values>) {
  const {
    value: imageName,
    onChange,
    error,
    containerRef,
  } = useField<string | null, Values>(control, name);
  const pickPhoto = usePhotoPicker();
  const choosePhoto = () => pickPhoto({ title: frameProps.label, onPick: onChange });

  return (
    <FieldFrame ref={containerRef} errorMessage={error?.message} {...frameProps}>
      {imageName ? (
        <View className="gap-3">
          <View className="overflow-hidden rounded-2xl bg-track">
            <StoredImage
              imageName={imageName}
              accessibilityLabel={frameProps.label}
              contentFit="contain"
              style={{ width: '100%', height: 220 }}
            />
          </View>
          <Columns>
            <Button
              size="small"
              variant="secondary"
              icon="camera"
              label="Replace"
              accessibilityLabel="Replace photo"
              onPress={choosePhoto}
            />
            <Button
              size="small"
              variant="danger"
              icon="trash-2"
              label="Remove"
              accessibilityLabel="Remove photo"
              onPress={() => onChange(null)}
            />
          </Columns>
        </View>
      ) : (
        <Button
          variant="link"
          icon="camera"
          label="Add photo"
          className="min-h-20 rounded-2xl border border-dashed border-border bg-input"
          onPress={choosePhoto}
        />
      )}
    </FieldFrame>
  );
}
