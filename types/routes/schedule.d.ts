interface TabRoutes {
  Schedule: { date?: string } | undefined;
}

interface StackRoutes {
  Team: undefined;
  TruckForm: { truckId?: string };
  CrewMemberForm: { crewMemberId?: string };
  Items: undefined;
  ItemForm: { jobId: string; itemId?: string };
  Alerts: undefined;
}

interface ScreenResults {
  TruckForm: string;
  CrewMemberForm: string;
}
