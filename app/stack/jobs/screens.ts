import { JobDetailScreen } from './job-detail-screen';
import { JobFeeScreen } from './job-fee-screen';
import { JobFormScreen } from './job-form-screen';
import { JobPhotosScreen } from './job-photos-screen';
import { JobPriceScreen } from './job-price-screen';

export const jobScreens = {
  JobDetail: JobDetailScreen,
  JobFee: JobFeeScreen,
  JobForm: JobFormScreen,
  JobPhotos: JobPhotosScreen,
  JobPrice: JobPriceScreen,
};
