import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { type FieldProps, useField } from '@/components/ui/fields/useField';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { StoredImage } from '@/components/ui/StoredImage';
import { useBusyHandler } from '@/hooks/useBusyHandler';
import { useImagePicker } from '@/hooks/useImagePicker';

const LOGO_STYLE = { width: 76, height: 76, borderRadius: 20 };

interface LogoFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'name'
> {
  /** Shown when photo access is denied or the pick fails. */
  failureMessage: string;
}

export function LogoField<Values extends FieldValues>({
  control,
  name,
  failureMessage,
}: LogoFieldProps<Values>) {
  const { value: imageName, onChange } = useField<string | null, Values>(control, name);
  const [hasFailed, setHasFailed] = useState(false);
  const pickImage = useImagePicker();
  const { runHandler: pickLogo } = useBusyHandler(async () => {
    const result = await pickImage({ source: 'library', kind: 'logo' });
    setHasFailed(result.status === 'denied' || result.status === 'failed');
    if (result.status === 'picked') onChange(result.imageName);
  });

  const preview = imageName ? (
    <StoredImage imageName={imageName} accessibilityLabel="Logo" style={LOGO_STYLE} />
  ) : (
    <View className="items-center justify-center bg-success-tint" style={LOGO_STYLE}>
      <Icon name="image" color="success" size={28} />
    </View>
  );

  return (
    <View className="gap-3">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Row
            leading={preview}
            title={imageName ? 'Change logo' : 'Add your logo'}
            titleColor="link"
            detail="From your photos, cropped square"
            trailing={null}
            onPress={pickLogo}
          />
        </View>
        {imageName !== null && (
          <IconButton
            icon="trash-2"
            color="muted"
            accessibilityLabel="Remove logo"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {hasFailed && <Banner icon="image" title={failureMessage} />}
    </View>
  );
}
