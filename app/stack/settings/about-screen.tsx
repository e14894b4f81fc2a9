import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconLine } from '@/components/ui/IconLine';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { TruckIllustration } from '@/components/ui/TruckIllustration';
import { useServices } from '@/context/services-context';

export function AboutScreen() {
  const { appVersion } = useServices();

  return (
    <ScrollScreen title="About">
      <Card>
        <EmptyState
          illustration={<TruckIllustration fillFraction={1} />}
          title="Clearload"
          hint={`Version ${appVersion}`}
        />
      </Card>
      <SectionCard title="What stays on this phone">
        <IconLine
          icon="smartphone"
          text="Everything: your customers, quotes, jobs, invoices, payments and photos."
        />
        <IconLine
          icon="wifi-off"
          text="There is no account, subscription, ad or tracking, and the app needs no signal."
        />
        <IconLine
          icon="share"
          text="Something leaves the phone only when you send it yourself, such as a PDF, a text or a backup."
        />
        <IconLine
          icon="hard-drive"
          text="Your data is left out of iCloud and Google backups. Export a backup often, and keep it somewhere else."
        />
      </SectionCard>
    </ScrollScreen>
  );
}
