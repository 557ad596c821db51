import { useStore } from 'zustand';

import type { Simulation } from '@/dev/simulation/createSimulation';
import type { SimulationState } from '@/dev/simulation/simulationStore';
import { createRequiredContext } from '@/src/hooks/createRequiredContext';

export const [SimulationContext, useSimulation] =
  createRequiredContext<Simulation>('SimulationContext');

export function useSimulationState<Value>(selectValue: (state: SimulationState) => Value): Value {
  return useStore(useSimulation().store, selectValue);
}
