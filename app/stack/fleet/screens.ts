import { CrewMemberDetailScreen } from './crew-member-detail-screen';
import { CrewMemberFormScreen } from './crew-member-form-screen';
import { TeamScreen } from './team-screen';
import { TruckDetailScreen } from './truck-detail-screen';
import { TruckFormScreen } from './truck-form-screen';

export const fleetScreens = {
  Team: TeamScreen,
  TruckDetail: TruckDetailScreen,
  TruckForm: TruckFormScreen,
  CrewMemberDetail: CrewMemberDetailScreen,
  CrewMemberForm: CrewMemberFormScreen,
};
