import { WorkloadScreen } from './WorkloadScreen.tsx';

export const workloadScreens = { Workload: WorkloadScreen };
