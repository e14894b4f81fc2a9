interface TabRoutes {
  /** Without date, the schedule follows today. */
  Schedule: { date?: string } | undefined;
}
