import { View } from 'react-native';

/** A cargo box that is filled from the cab's side, like TruckIllustration. */
export function LoadGauge({ fraction }: { fraction: number }) {
  return (
    <View
      aria-hidden
      className="h-7 w-12 items-end rounded-md border-[1.5px] border-foreground bg-background p-0.5"
    >
      <View className="h-full rounded-sm bg-brand" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}
