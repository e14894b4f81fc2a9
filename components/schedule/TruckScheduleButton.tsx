import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, useMenu } from '@/components/ui/Menu';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { formatCount } from '@/domain/formatter';
import {
  createTruckSchedule,
  formatTruckScheduleText,
  listTruckSchedules,
  type TruckScheduleQuery,
  type TruckScheduleSummary,
} from '@/domain/schedule/truck-schedule';
import { useSharePdf } from '@/hooks/documents/useSharePdf';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentGetter } from '@/hooks/useDocument';
import { useFeedback } from '@/hooks/useFeedback';

interface TruckScheduleButtonProps {
  date: string;
  /** The truck that the schedule is filtered by. Null lets the user choose one. */
  truckId: string | null;
}

export function TruckScheduleButton({ date, truckId }: TruckScheduleButtonProps) {
  const navigation = useAppNavigation();
  const getDocument = useDocumentGetter();
  const formatter = useFormatter();
  const today = useToday();
  const sharePdf = useSharePdf();
  const { shareSheet } = useServices();
  const showMenu = useMenu();
  const { runAction, showErrorMessage } = useFeedback();

  function shareText(query: TruckScheduleQuery) {
    const text = formatTruckScheduleText(createTruckSchedule(getDocument(), query, formatter));
    return runAction(() => shareSheet.shareText(text));
  }

  function chooseFormat(summary: TruckScheduleSummary) {
    const source = { kind: 'truckSchedule', truckId: summary.truckId, date } as const;
    const items: MenuItem[] = [
      {
        label: 'Share as text',
        detail: 'Best for a quick message',
        icon: 'message-square',
        onPress: () => shareText(source),
      },
      {
        label: 'Share as PDF',
        detail: 'Best for printing',
        icon: 'file-text',
        onPress: () => sharePdf(source),
      },
      {
        label: 'Preview PDF',
        icon: 'eye',
        onPress: () => navigation.navigate('PdfPreview', { source }),
      },
    ];
    showMenu(`Run sheet: ${summary.truckName}`, items);
  }

  function chooseTruck() {
    const summaries = listTruckSchedules(getDocument(), date).filter(
      (summary) => truckId === null || summary.truckId === truckId,
    );
    const [firstSummary] = summaries;
    if (!firstSummary)
      return showErrorMessage('There are no jobs on this day to put on a run sheet.');
    if (summaries.length === 1) return chooseFormat(firstSummary);
    const items = summaries.map((summary): MenuItem => ({
      label: summary.truckName,
      detail: formatCount(summary.jobCount, 'job'),
      icon: 'truck',
      onPress: () => chooseFormat(summary),
    }));
    showMenu(`Run sheets: ${formatter.formatRelativeDate(date, today)}`, items);
  }

  return <IconButton icon="share" accessibilityLabel="Share run sheet" onPress={chooseTruck} />;
}
