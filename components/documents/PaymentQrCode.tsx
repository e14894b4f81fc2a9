import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useDocumentValue } from '@/hooks/useDocument';
import { createQrCodeSvg } from '@/lib/pdf/qr-code';

const CODE_SIZE = 220;
const MARGIN_MODULE_COUNT = 4;

function QrCode({ text }: { text: string }) {
  const svg = useAsyncValue(() => createQrCodeSvg(text, MARGIN_MODULE_COUNT), text);
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of your payment link"
      className="self-center overflow-hidden rounded-2xl"
      style={{ width: CODE_SIZE, height: CODE_SIZE }}
    >
      {svg && <SvgXml xml={svg} width={CODE_SIZE} height={CODE_SIZE} />}
    </View>
  );
}

/** The code that a customer scans on site. It is black on white in both color schemes. */
export function PaymentQrCode() {
  const { paymentLink, paymentInstructions } = useDocumentValue((document) => document.profile);
  if (!paymentLink) return null;

  return (
    <SectionCard title="Scan to pay">
      <QrCode text={paymentLink} />
      <Text variant="detail" className="text-center">
        {paymentInstructions || paymentLink}
      </Text>
    </SectionCard>
  );
}
