import { BusinessLogo } from '@/components/profile/BusinessLogo';
import { DividedRows } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow, Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { updateProfile } from '@/domain/profile/profile-rules';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentValue } from '@/hooks/useDocument';
import { useFeedback } from '@/hooks/useFeedback';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function SettingsRow({
  icon,
  ...rowProps
}: {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}) {
  return <Row leading={<IconCircle icon={icon} />} {...rowProps} />;
}

export function SettingsScreen() {
  const { navigate } = useAppNavigation();
  const commit = useCommit();
  const { runAction } = useFeedback();
  const profile = useDocumentValue((document) => document.profile);

  return (
    <ScrollScreen title="Settings">
      <CardRow
        leading={<BusinessLogo profile={profile} />}
        title={profile.name}
        detail="Business profile, logo and tax"
        onPress={() => navigate('ProfileSettings')}
      />
      <SectionCard title="Your business">
        <DividedRows>
          <SettingsRow
            icon="file-text"
            title="Quotes & invoices"
            detail="How to pay, tax ID and terms"
            onPress={() => navigate('BillingSettings')}
          />
          <SettingsRow
            icon="hash"
            title="Numbering"
            detail="Next invoice and quote numbers"
            onPress={() => navigate('NumberingSettings')}
          />
          <SettingsRow
            icon="bell"
            title="Reminders"
            detail="Pickups and overdue invoices"
            onPress={() => navigate('ReminderSettings')}
          />
        </DividedRows>
      </SectionCard>
      <SectionCard title="Your data">
        <DividedRows>
          <SettingsRow
            icon="hard-drive"
            title="Backup"
            detail="Export or restore everything"
            onPress={() => navigate('Backup')}
          />
          <SettingsRow
            icon="download"
            title="Import customers"
            detail="From a spreadsheet or another app"
            onPress={() => navigate('CustomerImport')}
          />
          <SettingsRow
            icon="upload"
            title="Export spreadsheets"
            detail="For you or your accountant"
            onPress={() => navigate('CsvExport', {})}
          />
        </DividedRows>
      </SectionCard>
      <SectionCard title="Appearance">
        <SegmentedControl
          options={APPEARANCE_OPTIONS}
          value={profile.appearance}
          onChange={(appearance) => runAction(() => commit(updateProfile, { appearance }))}
        />
      </SectionCard>
      <CardRow
        leading={<IconCircle icon="info" />}
        title="About"
        detail="Version and privacy"
        onPress={() => navigate('About')}
      />
    </ScrollScreen>
  );
}
