import { SectionCard } from '@/components/ui/SectionCard';
import { StoredImage } from '@/components/ui/StoredImage';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import type { Signature } from '@/domain/schemas/quote';
import { COLORS } from '@/theme';

/** The ink is dark, so its background is light in both color schemes. */
const IMAGE_STYLE = { height: 110, borderRadius: 12, backgroundColor: COLORS.light.background };

export function SignatureCard({ signature }: { signature: Signature }) {
  const { formatDate } = useFormatter();
  return (
    <SectionCard title="Signature" detail={formatDate(signature.date)}>
      <StoredImage
        imageName={signature.imageUri}
        accessibilityLabel={`Signature of ${signature.name}`}
        contentFit="contain"
        style={IMAGE_STYLE}
      />
      <Text variant="row">{`Signed by ${signature.name}`}</Text>
      {signature.terms ? <Text variant="detail">{signature.terms}</Text> : null}
    </SectionCard>
  );
}
