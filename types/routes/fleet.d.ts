interface StackRoutes {
  Team: undefined;
  TruckDetail: { truckId: string };
  TruckForm: { truckId?: string };
  CrewMemberDetail: { crewMemberId: string };
  CrewMemberForm: { crewMemberId?: string };
}

interface ScreenResults {
  TruckForm: string;
  CrewMemberForm: string;
}
