import { Avatar } from '@/components/ui/Avatar';
import { StoredImage } from '@/components/ui/StoredImage';
import type { BusinessProfile } from '@/domain/schemas/profile';

const LOGO_SIZE = 56;

/** The logo, or the business's initials when it has none. */
export function BusinessLogo({ profile }: { profile: BusinessProfile }) {
  if (!profile.logoUri) return <Avatar name={profile.name} size={LOGO_SIZE} />;
  return (
    <StoredImage
      imageName={profile.logoUri}
      accessibilityLabel="Logo"
      style={{ width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: 14 }}
    />
  );
}
