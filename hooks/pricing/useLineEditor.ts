import { MAX_LINE_COUNT } from '@/constants/limits';
import { useFormatter } from '@/context/FormatterProvider';
import { addExtra, findExtraLine, replaceLine } from '@/domain/pricing/line-edits';
import { getLoadDescription, repeatLastLoad, selectLoadStep } from '@/domain/pricing/load-lines';
import { getPriceList } from '@/domain/pricing/suggested-price-list';
import type { LineItem, Pricing } from '@/domain/schemas/fields';
import type { Extra, LoadStep } from '@/domain/schemas/price-list';
import { commonMessages } from '@/lib/error-messages/common-messages';

import { useDocumentGetter } from '../useDocument';
import { useFeedback } from '../useFeedback';
import type { RecordForm } from '../useRecordForm';
import { useScreenRequest } from '../useScreenResult';

/** The actions that change the lines of a form. Each reads the latest lines when it runs. */
export function useLineEditor(form: RecordForm<Pricing>) {
  const getDocument = useDocumentGetter();
  const requestResult = useScreenRequest();
  const formatter = useFormatter();
  const { showErrorMessage } = useFeedback();
  const getLines = () => form.getValues('lines');
  const getSteps = () => getPriceList(getDocument()).loadSteps;
  const showLineLimit = () => showErrorMessage(commonMessages.tooManyLines({}, formatter));

  function setLines(lines: LineItem[]) {
    if (lines.length > MAX_LINE_COUNT) showLineLimit();
    else form.changeValue('lines', lines);
  }

  function requestPrice(entryId: string, description: string, onPrice: (price: number) => void) {
    requestResult('PriceForm', { entryId, description }, onPrice);
  }

  return {
    selectStep(step: LoadStep) {
      const applyPrice = (unitPrice: number) =>
        setLines(selectLoadStep(getLines(), getSteps(), { step, unitPrice }));
      if (step.price === null) requestPrice(step.id, getLoadDescription(step), applyPrice);
      else applyPrice(step.price);
    },
    selectExtra(extra: Extra) {
      const applyPrice = (unitPrice: number) => setLines(addExtra(getLines(), extra, unitPrice));
      const price = findExtraLine(getLines(), extra)?.unitPrice ?? extra.price;
      if (price === null) requestPrice(extra.id, extra.name, applyPrice);
      else applyPrice(price);
    },
    addLoad: () => setLines(repeatLastLoad(getLines(), getSteps())),
    addLine() {
      if (getLines().length >= MAX_LINE_COUNT) return showLineLimit();
      requestResult('LineForm', {}, (line) => line && setLines([...getLines(), line]));
    },
    editLine(index: number) {
      requestResult('LineForm', { line: getLines()[index] }, (line) =>
        setLines(replaceLine(getLines(), index, line)),
      );
    },
  };
}
