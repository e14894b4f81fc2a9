import { IconLine } from '@/components/ui/IconLine';
import { SectionCard } from '@/components/ui/SectionCard';

export function BackupContentsCard() {
  return (
    <SectionCard title="What’s in a backup">
      <IconLine icon="file-text" text="Every record, your price book and settings" />
      <IconLine icon="image" text="Your logo, signatures and photos" />
      <IconLine icon="unlock" text="It has no password, so keep it private" />
    </SectionCard>
  );
}
