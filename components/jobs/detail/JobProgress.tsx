import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { PROGRESS_STEPS, type ProgressStep } from '@/domain/jobs/job-progress';

import { JOB_STATUS_BADGES } from '../job-status-badges';

function getStepLabel(step: ProgressStep): string {
  return step === 'paid' ? 'Paid' : JOB_STATUS_BADGES[step].label;
}

export function JobProgress({ currentStep }: { currentStep: ProgressStep }) {
  const currentIndex = PROGRESS_STEPS.indexOf(currentStep);

  return (
    <View
      accessible
      role="group"
      aria-label={`Status: ${getStepLabel(currentStep)}`}
      className="flex-row gap-1"
    >
      {PROGRESS_STEPS.map((step, index) => (
        <View key={step} aria-hidden className="flex-1 gap-1.5">
          <ProgressBar
            fraction={index <= currentIndex ? 1 : 0}
            accessibilityLabel={getStepLabel(step)}
          />
          <Text
            variant={index === currentIndex ? 'badge' : 'caption'}
            color={index === currentIndex ? 'link' : 'muted'}
            maxFontSizeMultiplier={1.2}
          >
            {getStepLabel(step)}
          </Text>
        </View>
      ))}
    </View>
  );
}
