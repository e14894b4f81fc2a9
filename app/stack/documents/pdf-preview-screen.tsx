import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { useServices } from '@/context/services-context';
import { hasErrorCode } from '@/domain/errors/domain-error';
import { usePdfHtml } from '@/hooks/documents/usePdfHtml';
import { useSharePdf } from '@/hooks/documents/useSharePdf';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PdfSource } from '@/lib/pdf/pdf-source';
import { COLORS } from '@/theme';

const KIND_LABELS: Record<PdfSource['kind'], string> = {
  quote: 'Quote',
  invoice: 'Invoice',
  receipt: 'Receipt',
  statement: 'Statement',
  truckSchedule: 'Run sheet',
};

export function PdfPreviewScreen({ route }: StackScreenProps<'PdfPreview'>) {
  const { source } = route.params;
  const { HtmlPreview } = useServices().views;
  const navigation = useAppNavigation();
  const { html, error } = usePdfHtml(source);
  const sharePdf = useSharePdf();
  const kindLabel = KIND_LABELS[source.kind];
  const title = `${kindLabel} preview`;

  if (hasErrorCode(error, 'recordNotFound')) return <MissingRecordScreen recordName={kindLabel} />;
  if (error) {
    return (
      <ScrollScreen title={title}>
        <EmptyState
          icon="alert-circle"
          title="Could not show the preview"
          hint="Your records are unchanged. Go back and try again."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen
      title={title}
      footer={<Button label="Send" icon="share" onPress={() => sharePdf(source)} />}
    >
      <View className="flex-1 bg-track p-3">
        {/* Paper is white in both color schemes. */}
        <View className="flex-1 justify-center overflow-hidden rounded-xl border border-border bg-white">
          {html ? (
            <HtmlPreview html={html} accessibilityLabel={`${kindLabel} page`} />
          ) : (
            <ActivityIndicator
              accessible
              accessibilityLabel="Preparing the preview"
              color={COLORS.light.primary}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}
